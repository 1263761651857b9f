import {
  addDelivery,
  listAffectedPlaceNames,
} from '../../src/domain/warningDelivery';
import { NOW } from '../support/snapshots';
import { createWarning, getTimeAfterHours } from '../support/warnings';

const SCHOOL = { source: 'school', name: 'Longan', townshipCode: '63000030' };
const SPOT = { source: 'spot', name: 'Pond', townshipCode: '63000030' };

function createStop(date) {
  return { source: 'stop', name: date, townshipCode: '63000030', date };
}

describe('listAffectedPlaceNames', () => {
  it('leaves out a place in a neighbouring township', () => {
    const places = [SCHOOL, { ...SPOT, townshipCode: '63000020' }];

    expect(listAffectedPlaceNames(createWarning(), places, NOW)).toEqual([
      'Longan',
    ]);
  });

  it.each(['marine', 'strong_wind'])(
    'applies %s to spots and stops but not to schools',
    (kind) => {
      const places = [SCHOOL, SPOT, createStop('2027-07-14')];

      expect(
        listAffectedPlaceNames(createWarning({ kind }), places, NOW),
      ).toEqual(['Pond', '2027-07-14']);
    },
  );

  it.each([
    ['lasts past midnight', -1, 20, ['2027-07-14', '2027-07-15']],
    ['begins tomorrow', 20, 30, ['2027-07-15']],
    ['began yesterday', -24, 2, ['2027-07-14']],
  ])(
    'matches stops by Taiwan date when the warning %s',
    (_description, onsetHours, expiryHours, expectedNames) => {
      const warning = createWarning({
        onsetAt: getTimeAfterHours(onsetHours),
        expiresAt: getTimeAfterHours(expiryHours),
      });
      const stops = ['13', '14', '15', '16'].map((day) =>
        createStop(`2027-07-${day}`),
      );

      expect(listAffectedPlaceNames(warning, stops, NOW)).toEqual(
        expectedNames,
      );
    },
  );

  it("does not match tomorrow's stop when the warning ends at midnight", () => {
    const warning = createWarning({ expiresAt: '2027-07-15T00:00:00+08:00' });

    expect(
      listAffectedPlaceNames(warning, [createStop('2027-07-15')], NOW),
    ).toEqual([]);
  });
});

describe('addDelivery', () => {
  it('drops the oldest of 500 episodes', () => {
    const deliveries = Array.from({ length: 501 }, (_, index) =>
      createWarning({ episodeId: `episode${index}` }),
    ).reduce(addDelivery, []);

    expect([deliveries.length, deliveries[0].episodeId]).toEqual([
      500,
      'episode1',
    ]);
  });
});
