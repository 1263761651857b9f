import { getClusterIndex } from '../../../src/components/map/clusterIndex';
import {
  createRegion,
  TAIWAN_REGION,
} from '../../../src/components/map/region';

const DAAN = { id: 'daan', lat: 25.026, lon: 121.543 };
const XINYI = { id: 'xinyi', lat: 25.033, lon: 121.565 };
const KAOHSIUNG = { id: 'kaohsiung', lat: 22.627, lon: 120.301 };

describe('ClusterIndex', () => {
  it('merges nearby points and leaves a distant one alone', () => {
    const index = getClusterIndex([DAAN, XINYI, KAOHSIUNG]);

    expect(index.findVisibleItems(TAIWAN_REGION, 7)).toEqual({
      clusters: [expect.objectContaining({ pointCount: 2 })],
      points: [KAOHSIUNG],
    });
  });

  it('omits points far outside the region', () => {
    const index = getClusterIndex([DAAN, KAOHSIUNG]);

    expect(index.findVisibleItems(createRegion(DAAN, 5), 12).points).toEqual([
      DAAN,
    ]);
  });

  it('gives the zoom at which a cluster splits', () => {
    const index = getClusterIndex([DAAN, XINYI]);
    const [cluster] = index.findVisibleItems(TAIWAN_REGION, 7).clusters;

    expect(index.getExpansionZoom(cluster!)).toBe(12);
  });

  it('gives no expansion zoom for points at one address', () => {
    const index = getClusterIndex([DAAN, { ...DAAN, id: 'upstairs' }]);
    const [cluster] = index.findVisibleItems(TAIWAN_REGION, 7).clusters;

    expect(index.getExpansionZoom(cluster!)).toBeNull();
  });

  it('keeps points at one address clustered beyond the last zoom', () => {
    const index = getClusterIndex([DAAN, { ...DAAN, id: 'upstairs' }]);

    expect(
      index.findVisibleItems(createRegion(DAAN, 0.01), 21).clusters,
    ).toHaveLength(1);
  });

  it('finds nothing in an empty data set', () => {
    expect(getClusterIndex([]).findVisibleItems(TAIWAN_REGION, 7)).toEqual({
      clusters: [],
      points: [],
    });
  });

  it('is built once for an array', () => {
    const points = [DAAN, XINYI];

    expect(getClusterIndex(points)).toBe(getClusterIndex(points));
  });
});
