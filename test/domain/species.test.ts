import {
  SPECIES,
  getSpeciesByIds,
  getSpeciesFlag,
} from '../../src/domain/species';

describe('getSpeciesFlag', () => {
  it.each([
    [19.9, 'outOfRange'],
    [19.96, 'inRange'],
    [20, 'inRange'],
    [28, 'inRange'],
    [28.04, 'inRange'],
    [28.1, 'outOfRange'],
    [null, null],
  ])('for 20–28 °C at %s °C is %s', (seaTempC, expectedFlag) => {
    expect(getSpeciesFlag({ tempMinC: 20, tempMaxC: 28 }, seaTempC)).toBe(
      expectedFlag,
    );
  });
});

it('skips an unknown species id', () => {
  const species = getSpeciesByIds(['withdrawn', 'milkfish']);

  expect(species.map(({ name }) => name['zh-TW'])).toEqual(['虱目魚']);
});

describe('the bundled species', () => {
  it('have 29 distinct ids', () => {
    expect(new Set(SPECIES.map(({ id }) => id)).size).toBe(29);
  });

  it('each have a range of at least 3 °C', () => {
    expect(
      SPECIES.filter(({ tempMinC, tempMaxC }) => !(tempMaxC - tempMinC >= 3)),
    ).toEqual([]);
  });

  it('each credit a source', () => {
    expect(
      SPECIES.filter(({ sourceUrls }) => !/^https?:/.test(sourceUrls[0])),
    ).toEqual([]);
  });

  it('use only known bases', () => {
    expect(new Set(SPECIES.map(({ basis }) => basis))).toEqual(
      new Set(['farming', 'wild', 'angling']),
    );
  });
});
