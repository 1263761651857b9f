import { createPlaceIndex } from '../../src/domain/placeIndex';
import {
  createPin,
  listPlacesOfKind,
  searchPlaces,
} from '../../src/domain/placeSearch';
import { FORECAST_POINTS, YUSHAN_STATION } from '../support/places';

const TAIPEI = { lat: 25.04, lon: 121.54 };
const index = createPlaceIndex({
  points: FORECAST_POINTS,
  stations: [YUSHAN_STATION],
  language: 'zh-TW',
});

function search(query, preferredKinds = []) {
  return searchPlaces({
    index,
    query,
    preferredKinds,
    language: 'zh-TW',
    origin: null,
  });
}

function searchNames(query, preferredKinds?) {
  return search(query, preferredKinds).map(({ name }) => name);
}

describe('searchPlaces', () => {
  it('returns the name, position and township of a summit', () => {
    expect(search('中央尖山')[0]).toEqual({
      name: '中央尖山',
      kind: 'mountain',
      lat: 24.3112,
      lon: 121.4099,
      townshipCode: expect.stringMatching(/^(10015110|66000290)$/),
    });
  });

  it.each([
    '三仙台',
    '三仙臺',
    ' 三 仙 台 ',
    'ＳＡＮＸＩＡＮＴＡＩ',
    'san-xian-tai',
  ])('finds 三仙台 by "%s"', (query) => {
    expect(searchNames(query)[0]).toBe('三仙台');
  });

  it('ranks a summit above the schools that share its name', () => {
    expect(
      search('玉山')
        .slice(0, 2)
        .map(({ kind }) => kind),
    ).toEqual(['mountain', 'school']);
  });

  it('finds a name that the query only contains', () => {
    expect(searchNames('玉山主峰')).toEqual(['玉山']);
  });

  it.each([
    ['mountain', '七星山'],
    ['beach', '七星潭'],
  ])('puts a preferred %s first among equal matches', (kind, expected) => {
    expect(searchNames('七星', [kind])[0]).toBe(expected);
  });

  it('offers both townships named 大安', () => {
    expect(
      search('大安')
        .slice(0, 2)
        .map(({ townshipCode }) => townshipCode),
    ).toEqual(['63000030', '66000220']);
  });

  it("finds a county's forecast points by its name", () => {
    expect(searchNames('基隆')).toContain('八斗子漁港');
  });

  it('finds a station', () => {
    expect(search('yushan weather')[0].kind).toBe('station');
  });

  it('ranks a school above the township in its name', () => {
    expect(search('大安國小')[0].kind).toBe('school');
  });

  it('matches nothing for punctuation alone', () => {
    expect(search('...')).toEqual([]);
  });
});

describe('createPlaceIndex', () => {
  it('leaves out a point outside the coverage', () => {
    const points = [
      { id: 'X', name: '南沙', category: 'port', lat: 10.38, lon: 114.36 },
    ];
    const otherIndex = createPlaceIndex({
      points,
      stations: [],
      language: 'en',
    });

    expect(listPlacesOfKind(otherIndex, 'port', TAIPEI)).toEqual([]);
  });
});

describe('listPlacesOfKind', () => {
  it('lists the nearest first', () => {
    expect(
      listPlacesOfKind(index, 'mountain', TAIPEI).map(({ name }) => name),
    ).toEqual(['七星山', '中央尖山', '玉山']);
  });
});

describe('createPin', () => {
  it('is named after a forecast point beside it', () => {
    expect(createPin(index, { lat: 23.471, lon: 120.958 }, 'zh-TW').name).toBe(
      '玉山',
    );
  });

  it('takes the name of the nearer of two points', () => {
    const points = [
      { name: '玉山', category: 'mountain', lat: 23.47, lon: 120.957 },
      { name: '玉山東峰', category: 'mountain', lat: 23.47, lon: 120.961 },
    ];
    const peaks = createPlaceIndex({ points, stations: [], language: 'zh-TW' });

    expect(createPin(peaks, { lat: 23.47, lon: 120.9605 }, 'zh-TW').name).toBe(
      '玉山東峰',
    );
  });

  it('is otherwise named after its township', () => {
    expect(createPin(index, { lat: 23.577, lon: 120.962 }, 'zh-TW').name).toBe(
      '信義鄉',
    );
  });

  it('is null outside the coverage', () => {
    expect(createPin(index, { lat: 35.68, lon: 139.69 }, 'zh-TW')).toBeNull();
  });
});
