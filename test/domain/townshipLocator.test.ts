import { findTownshipAt } from '../../src/domain/townshipLocator';
import { getTownships } from '../../src/domain/townships';

function findName(lat: number, lon: number) {
  return findTownshipAt({ lat, lon })?.name['zh-TW'] ?? null;
}

describe('findTownshipAt', () => {
  it('finds the township that contains a point', () => {
    expect(findName(25.034, 121.5645)).toBe('信義區');
  });

  it('finds a township on an outlying island', () => {
    expect(findName(22.05, 121.55)).toBe('蘭嶼鄉');
  });

  it('finds the nearest coastal township for a point at sea', () => {
    expect(findName(23.1, 121.55)).toBe('成功鎮');
  });

  it('returns null beyond coastal waters', () => {
    expect(findName(23.1, 122.3)).toBeNull();
  });

  it('returns null for Xiamen, next to Kinmen', () => {
    expect(findName(24.48, 118.09)).toBeNull();
  });

  it('returns null abroad', () => {
    expect(findName(35.68, 139.69)).toBeNull();
  });

  it('locates the point of every township in that township', () => {
    const mislocated = getTownships().filter(
      (township) => findTownshipAt(township) !== township,
    );

    expect(mislocated).toEqual([]);
  });
});
