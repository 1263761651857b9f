import fc from 'fast-check';
import { getDistanceKm, roundCoordinates } from '../../src/domain/coordinates';
import { getRequestRadiusKm, listNearbyPlaces } from '../../src/domain/medical';
import { createMedicalPlace } from '../support/medicalPlaces';

const ORIGIN = { lat: 25.03, lon: 121.54 };

describe('listNearbyPlaces', () => {
  it('orders places by distance from the exact position', () => {
    const places = [
      createMedicalPlace({ id: 'centre', ...ORIGIN }),
      createMedicalPlace({ id: 'north', lat: 25.035, lon: 121.54 }),
    ];

    expect(
      listNearbyPlaces(places, { lat: 25.034, lon: 121.54 }, 5).map(
        ({ id }) => id,
      ),
    ).toEqual(['north', 'centre']);
  });

  it('drops a place that only the request margin covers', () => {
    const place = createMedicalPlace({ lat: 25.0751, lon: 121.54 });

    expect(listNearbyPlaces([place], ORIGIN, 5)).toEqual([]);
  });
});

describe('getRequestRadiusKm', () => {
  it('covers the rounding error of any position in Taiwan', () => {
    const positions = fc.record({
      lat: fc
        .integer({ min: 21_800, max: 26_400 })
        .map((value) => value / 1000),
      lon: fc
        .integer({ min: 118_100, max: 122_100 })
        .map((value) => value / 1000),
    });

    fc.assert(
      fc.property(positions, (position) => {
        expect(
          5 + getDistanceKm(position, roundCoordinates(position)),
        ).toBeLessThanOrEqual(getRequestRadiusKm(5));
      }),
      { seed: 1, numRuns: 2000, examples: [[{ lat: 21.895, lon: 120.855 }]] },
    );
  });
});
