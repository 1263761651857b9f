import { classifyRisk } from '../../src/domain/healthRisk';

describe('classifyRisk', () => {
  it.each([
    [31, 'low'],
    [32, 'moderate'],
    [34, 'moderate'],
    [35, 'high'],
  ])('rates heat stress at a feels-like %d °C as %s', (value, expected) => {
    expect(classifyRisk('heat', value, 'adult')).toBe(expected);
  });

  describe.each(['child', 'adult'] as const)('for age group %s', (ageGroup) => {
    it.each([
      [16, 'low'],
      [15, 'moderate'],
      [11, 'moderate'],
      [10, 'high'],
      [-3, 'high'],
    ])('rates cold stress at %d °C as %s', (value, expected) => {
      expect(classifyRisk('cold', value, ageGroup)).toBe(expected);
    });
  });

  it.each([
    [19, 'low'],
    [18, 'moderate'],
    [15, 'moderate'],
    [14, 'high'],
  ])('rates cold stress for a senior at %d °C as %s', (value, expected) => {
    expect(classifyRisk('cold', value, 'senior')).toBe(expected);
  });

  it.each([
    [2, 'low'],
    [3, 'moderate'],
    [7, 'moderate'],
    [8, 'high'],
    [15, 'high'],
  ])('rates UV index %d as %s', (value, expected) => {
    expect(classifyRisk('uv', value, 'adult')).toBe(expected);
  });

  it.each([
    [50, 'low'],
    [51, 'moderate'],
    [100, 'moderate'],
    [101, 'high'],
  ])('rates AQI %d as %s', (value, expected) => {
    expect(classifyRisk('air', value, 'adult')).toBe(expected);
  });

  it.each([
    [5, 'low'],
    [6, 'moderate'],
    [7, 'moderate'],
    [8, 'high'],
  ])('rates a swing of %d °C as %s', (value, expected) => {
    expect(classifyRisk('swing', value, 'adult')).toBe(expected);
  });

  it.each([
    ['heat', 34.5, 'high'],
    ['heat', 34.4, 'moderate'],
    ['cold', 10.4, 'high'],
    ['uv', 2.5, 'moderate'],
  ] as const)(
    'rates %s at %d by its rounded value, as %s',
    (concern, value, expected) => {
      expect(classifyRisk(concern, value, 'adult')).toBe(expected);
    },
  );
});
