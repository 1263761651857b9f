import { HOUR_MS } from '../src/domain/taiwanTime';
import { getTownships } from '../src/domain/townships';
import type { Warning } from '../src/domain/warning';

export type SampleWarning = Pick<
  Warning,
  'kind' | 'level' | 'severity' | 'title'
>;

export const SAMPLE_WARNINGS = {
  rain: {
    kind: 'heavy_rain',
    level: 1,
    severity: 'advisory',
    title: { 'zh-TW': '大雨特報', en: 'Heavy rain advisory' },
  },
  rainUpgrade: {
    kind: 'heavy_rain',
    level: 2,
    severity: 'warning',
    title: { 'zh-TW': '豪雨特報', en: 'Extremely heavy rain warning' },
  },
  typhoon: {
    kind: 'typhoon',
    level: 1,
    severity: 'warning',
    title: { 'zh-TW': '陸上颱風警報', en: 'Typhoon land warning' },
  },
  earthquake: {
    kind: 'earthquake',
    level: 2,
    severity: 'warning',
    title: { 'zh-TW': '地震：震度 4 級', en: 'Earthquake: intensity 4' },
  },
} satisfies Record<string, SampleWarning>;

/** `sample` for whole counties, named in Chinese, from `now` for six hours. */
export function createSampleWarning(
  sample: SampleWarning,
  countyNames: readonly string[],
  now: number,
): Warning {
  const area = countyNames.join('、');
  const episodeId = `${sample.kind}-${area}`;
  return {
    ...sample,
    id: `${episodeId}-${sample.level}`,
    episodeId,
    area,
    townshipCodes: getTownships()
      .filter(({ county }) => countyNames.includes(county['zh-TW']))
      .map(({ code }) => code),
    text: `（範例資料）${area}已發布${sample.title['zh-TW']}，請留意最新消息。`,
    issuedAt: new Date(now).toISOString(),
    onsetAt: new Date(now).toISOString(),
    expiresAt: new Date(now + 6 * HOUR_MS).toISOString(),
  };
}
