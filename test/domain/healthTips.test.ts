import { AGE_GROUPS, HEALTH_CONCERNS } from '../../src/domain/healthProfile';
import { RISK_LEVELS } from '../../src/domain/healthRisk';
import { getHealthTip } from '../../src/domain/healthTips';
import { LANGUAGES } from '../../src/domain/language';

const TIPS = HEALTH_CONCERNS.flatMap((concern) =>
  RISK_LEVELS.flatMap((level) =>
    AGE_GROUPS.map((ageGroup) => getHealthTip(concern, level, ageGroup)),
  ),
);

describe.each(LANGUAGES)('health tips in %s', (language) => {
  it('has a different text for each concern, level and age group', () => {
    expect(new Set(TIPS.map(({ text }) => text[language])).size).toBe(45);
  });

  it('has no temperature in a fixed unit', () => {
    expect(
      TIPS.filter(({ text }) => /°|℃|\d\s*度/.test(text[language])),
    ).toEqual([]);
  });

  it('has a value exactly where the text has a placeholder', () => {
    const mismatchedTips = TIPS.filter(
      (tip) =>
        tip.text[language].includes('{{temperature}}') !==
        ('temperatureC' in tip || 'temperatureDifferenceC' in tip),
    );

    expect(mismatchedTips).toEqual([]);
  });
});
