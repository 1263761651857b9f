import { createStop as createNextStop } from '../../src/domain/tripDraft';
import { createDraft, createStop } from '../support/trips';

function createPlace(kind) {
  return { name: 'Place', kind, lat: 24, lon: 121, townshipCode: '10008130' };
}

describe('createStop', () => {
  it('uses the date of the last stop', () => {
    const draft = createDraft({ stops: [createStop({ date: '2027-07-16' })] });

    expect(createNextStop('id', createPlace('pin'), draft).date).toBe(
      '2027-07-16',
    );
  });

  it.each([
    ['beach', 'mountain', 'water'],
    ['mountain', 'other', 'mountain'],
    ['township', 'mountain', 'other'],
    ['pin', 'mountain', 'mountain'],
    ['mountain', 'stargazing', 'stargazing'],
    ['township', 'festival', 'festival'],
  ])('gives a %s on a %s trip the activity %s', (kind, activity, expected) => {
    const draft = createDraft({ activity });

    expect(createNextStop('id', createPlace(kind), draft).activity).toBe(
      expected,
    );
  });
});
