import { english } from '../../src/i18n/en';
import { chinese } from '../../src/i18n/zh-TW';

function listKeys(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [prefix + key]
      : listKeys(value, `${prefix}${key}.`),
  );
}

it('has the same keys in both languages', () => {
  expect(listKeys(chinese).sort()).toEqual(listKeys(english).sort());
});

it('gives each Chinese plural a singular form, which Hermes selects for a count of 1', () => {
  const keys = listKeys(chinese);
  const singularKeys = keys
    .filter((key) => key.endsWith('_other'))
    .map((key) => key.replace(/_other$/, '_one'));

  expect(keys).toEqual(expect.arrayContaining(singularKeys));
});
