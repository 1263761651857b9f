const IGNORED_CHARACTERS = /[\s'’‘`ʼ.,、。·・‧()-]/g;

/** Apply to both the query and the searched text, then compare them. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(/台/g, '臺');
}
