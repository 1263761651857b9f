import { NOW } from './snapshots';

export { createUpdateMessage } from '../../dev/standIns/FakePushService';

/** An ISO time `hourCount` hours after the tests' current time. */
export function getTimeAfterHours(hourCount) {
  return new Date(NOW + hourCount * 3_600_000).toISOString();
}

/** A heavy rain advisory for Da'an that began an hour ago and lasts six more. */
export function createWarning({
  kind = 'heavy_rain',
  level = 1,
  episodeId = `${kind}-63000`,
  ...overrides
} = {}) {
  return {
    id: `${episodeId}-${level}`,
    episodeId,
    kind,
    level,
    severity: level > 1 ? 'warning' : 'advisory',
    title: { 'zh-TW': '大雨特報', en: 'Heavy rain advisory' },
    area: '臺北市大安區',
    townshipCodes: ['63000030'],
    text: '臺北市有局部大雨發生的機率。',
    issuedAt: getTimeAfterHours(-1),
    onsetAt: getTimeAfterHours(-1),
    expiresAt: getTimeAfterHours(6),
    ...overrides,
  };
}

export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
