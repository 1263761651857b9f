import {
  formatTownship,
  getTownship,
  getTownships,
  searchTownships,
} from '../../src/domain/townships';

function searchLabels(query: string) {
  return searchTownships(query).map((township) =>
    formatTownship(township, 'zh-TW'),
  );
}

describe('townships', () => {
  it('lists all 368', () => {
    expect(getTownships()).toHaveLength(368);
  });

  it('returns null for an unknown code', () => {
    expect(getTownship('00000000')).toBeNull();
  });
});

describe('formatTownship', () => {
  it.each([
    ['63000030', 'zh-TW', '臺北市 大安區'],
    ['63000030', 'en', "Da'an, Taipei"],
    ['67000320', 'en', 'East District, Tainan'],
    ['10002010', 'en', 'Yilan City, Yilan'],
    ['10010180', 'en', 'Alishan, Chiayi County'],
  ] as const)('formats %s in %s as %s', (code, language, expected) => {
    expect(formatTownship(getTownship(code)!, language)).toBe(expected);
  });
});

describe('searchTownships', () => {
  it.each(['大安', '大安區', "Da'an", 'daan district'])(
    'offers each county that has %s',
    (query) => {
      expect(searchLabels(query)).toEqual(['臺北市 大安區', '臺中市 大安區']);
    },
  );

  it.each(['台北市大安區', '臺北 大安', '大安區 台北市', "Da'an, Taipei"])(
    'narrows %s to one county',
    (query) => {
      expect(searchLabels(query)).toEqual(['臺北市 大安區']);
    },
  );

  it('lists the townships of a county', () => {
    expect(searchLabels('嘉義市')).toEqual(['嘉義市 東區', '嘉義市 西區']);
  });

  it('matches the start of a name', () => {
    expect(searchLabels('tams')).toEqual(['新北市 淡水區']);
  });

  it('puts an exact name before its county’s other townships', () => {
    expect(searchLabels('臺東')[0]).toBe('臺東縣 臺東市');
  });

  it('returns nothing for an unknown name', () => {
    expect(searchLabels('東京')).toEqual([]);
  });
});
