import fc from 'fast-check';
import { addDays } from '../../src/domain/taiwanTime';
import { tripDraftSchema } from '../../src/domain/trip';
import { createDraft, createStop, createStops } from '../support/trips';

const SEED = { seed: 20270714 };
const anyDate = fc
  .integer({ min: 0, max: 3650 })
  .map((dayCount) => addDays('2024-01-01', dayCount));

function listIssues(values) {
  const { error } = tripDraftSchema.safeParse(createDraft(values));
  return (error?.issues ?? []).map(
    ({ path, message }) => `${path.join('.')}: ${message}`,
  );
}

describe('tripDraftSchema', () => {
  it('rejects a title of only spaces', () => {
    expect(listIssues({ title: ' \u3000' })).toEqual(['title: titleRequired']);
  });

  it('trims the title', () => {
    expect(
      tripDraftSchema.parse(createDraft({ title: '\uFEFF 合歡山 ' })).title,
    ).toBe('合歡山');
  });

  it('accepts a title of 40 emoji', () => {
    expect(listIssues({ title: '🌄'.repeat(40) })).toEqual([]);
  });

  it('rejects a title of 41 characters', () => {
    expect(listIssues({ title: '山'.repeat(41) })).toEqual([
      'title: titleTooLong',
    ]);
  });

  it('rejects an end date before the start date', () => {
    expect(listIssues({ endDate: '2027-07-14' })).toEqual([
      'endDate: endBeforeStart',
    ]);
  });

  it('accepts a trip of 30 days', () => {
    expect(listIssues({ endDate: '2027-08-13' })).toEqual([]);
  });

  it('rejects a trip of 31 days', () => {
    expect(listIssues({ endDate: '2027-08-14' })).toEqual([
      'endDate: tripTooLong',
    ]);
  });

  it('reports the title and the dates together', () => {
    expect(listIssues({ title: '', endDate: '2027-07-14' })).toEqual([
      'title: titleRequired',
      'endDate: endBeforeStart',
    ]);
  });

  it('names the stop that is outside the trip', () => {
    const stops = [createStop(), createStop({ date: '2027-07-18' })];

    expect(listIssues({ stops })).toEqual(['stops.1.date: stopOutsideTrip']);
  });

  it('rejects a stop without a name', () => {
    expect(listIssues({ stops: [createStop({ name: '' })] })).toEqual([
      'stops.0.name: stopNameRequired',
    ]);
  });

  it.each([
    [30, true],
    [31, false],
  ])('with %i stops, success is %s', (stopCount, expected) => {
    const draft = createDraft({ stops: createStops(stopCount) });

    expect(tripDraftSchema.safeParse(draft).success).toBe(expected);
  });

  it('accepts exactly the end dates 0 to 29 days after any start date', () => {
    fc.assert(
      fc.property(
        anyDate,
        fc.integer({ min: -5, max: 35 }),
        (startDate, offset) => {
          const issues = listIssues({
            startDate,
            endDate: addDays(startDate, offset),
          });

          expect(issues.length === 0).toBe(offset >= 0 && offset <= 29);
        },
      ),
      SEED,
    );
  });

  it('accepts exactly the stop dates inside any trip', () => {
    fc.assert(
      fc.property(
        anyDate,
        fc.nat(29),
        fc.integer({ min: -3, max: 33 }),
        (startDate, lastOffset, stopOffset) => {
          const issues = listIssues({
            startDate,
            endDate: addDays(startDate, lastOffset),
            stops: [createStop({ date: addDays(startDate, stopOffset) })],
          });

          expect(issues.length === 0).toBe(
            stopOffset >= 0 && stopOffset <= lastOffset,
          );
        },
      ),
      SEED,
    );
  });
});
