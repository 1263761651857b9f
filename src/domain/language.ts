export const LANGUAGES = ['zh-TW', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export type LocalizedText = Record<Language, string>;

/** Picks the first supported language of the device's BCP 47 `languageTags`. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const supportedTag = languageTags.find((tag) => /^(zh|en)\b/i.test(tag));
  return supportedTag?.toLowerCase().startsWith('zh') ? 'zh-TW' : 'en';
}

/** Each in its own language, so that a reader of only that one can find it. */
export const LANGUAGE_NAMES: LocalizedText = {
  'zh-TW': '繁體中文',
  en: 'English',
};
