export const LANGUAGES = ['zh-TW', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export type LocalizedText = Record<Language, string>;

/** Picks the first supported language of the device's BCP 47 `languageTags`. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const supportedTag = languageTags.find((tag) => /^(zh|en)\b/i.test(tag));
  return supportedTag?.toLowerCase().startsWith('zh') ? 'zh-TW' : 'en';
}
