import { selectLanguage } from '../../src/domain/language';

it.each([
  [['zh-Hant-TW', 'en-US'], 'zh-TW'],
  [['en-TW', 'zh-TW'], 'en'],
  [['ja-JP', 'zh-HK'], 'zh-TW'],
  [['vi-VN'], 'en'],
])('selects for %j the language %s', (languageTags, expected) => {
  expect(selectLanguage(languageTags)).toBe(expected);
});
