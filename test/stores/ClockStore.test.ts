import { DAY_MS } from '../../src/domain/taiwanTime';
import { ClockStore } from '../../src/stores/ClockStore';
import { NOW } from '../support/snapshots';

it("follows the server when the phone's clock is wrong", () => {
  const clock = new ClockStore({ getTime: () => NOW + DAY_MS });

  clock.synchronize(NOW);

  expect(clock.now).toBe(NOW);
});

it('ignores a difference as small as network delay', () => {
  const clock = new ClockStore({ getTime: () => NOW });

  clock.synchronize(NOW - 9000);

  expect(clock.now).toBe(NOW);
});
