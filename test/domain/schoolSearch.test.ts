import { searchSchools } from '../../src/domain/schoolSearch';
import { getTownship } from '../../src/domain/townships';

const TAIPEI = { lat: 25.026, lon: 121.535 };
const TAOYUAN = { lat: 25.05, lon: 121.29 };
const LONGAN_IN_TAIPEI = 'elementary-333601';

function search(query: string, options = {}) {
  return searchSchools({ query, origin: TAIPEI, limit: 200, ...options })
    .schools;
}

function searchNames(query: string, options = {}) {
  return search(query, options).map((school) => school.name);
}

describe('a school with two records', () => {
  function findByName(name: string, options = {}) {
    return search(name, options).filter((school) => school.name === name);
  }

  it('is listed once when it combines two levels', () => {
    expect(findByName('阿里山國中小')).toHaveLength(1);
  });

  it.each(['elementary', 'junior_high'])('is found under %s', (level) => {
    expect(findByName('阿里山國中小', { level })).toMatchObject([{ level }]);
  });

  it('is listed by the record that has coordinates', () => {
    expect(findByName('豐山實驗國中小')).toMatchObject([{ lat: 23.57613 }]);
  });

  it('is listed once for each site', () => {
    expect(findByName('光峰非營利幼兒園')).toHaveLength(2);
  });
});

describe('searchSchools', () => {
  it.each([
    '龍安國小',
    '龍安國民小學',
    '龍安小學',
    '市立龍安國小',
    '臺北市立龍安國民小學',
    '台北市大安區龍安國民小學',
    '大安 龍安',
    '龍安國小　台北',
    ' 龍 安 國 小 ',
    'LONGAN',
    'Ｌｏｎｇａｎ Elementary School',
    "Long'an primary",
    "Da'an Longan",
  ])('puts the school first for "%s"', (query) => {
    expect(search(query)[0]?.id).toBe(LONGAN_IN_TAIPEI);
  });

  it.each(['龍安國', '龍安國民', '龍安國民小'])(
    'keeps the school listed while %s is unfinished',
    (query) => {
      expect(search(query)[0]?.id).toBe(LONGAN_IN_TAIPEI);
    },
  );

  it('gives 台中 the results of 臺中', () => {
    const expected = search('臺中');

    expect(expected).toHaveLength(200);
    expect(search('台中')).toEqual(expected);
  });

  it('puts the nearest of two namesakes first', () => {
    const [first] = search('龍安國小', { origin: TAOYUAN });

    expect(first?.townshipCode).toBe('68000050');
  });

  it('puts a distant exact name before a nearer partial one', () => {
    expect(searchNames('高師大附中')[0]).toBe('國立高師大附中');
  });

  it('ranks preschools last', () => {
    expect(search('龍安').map((school) => school.level)).toEqual([
      'elementary',
      'elementary',
      'preschool',
      'preschool',
    ]);
  });

  it('lists every school of a district', () => {
    expect(search('台北市大安區')).toHaveLength(153);
  });

  it.each([
    ['台大', '國立臺灣大學'],
    ['成大', '國立成功大學'],
    ['龍安附幼', '龍安國小附設幼兒園'],
  ])('expands the abbreviation %s', (query, expected) => {
    expect(searchNames(query)[0]).toBe(expected);
  });

  it('filters by level', () => {
    expect(searchNames('龍安', { level: 'preschool' })).toEqual([
      '龍安國小附設幼兒園',
      '龍安國小附設幼兒園',
    ]);
  });

  it('lists the nearest schools for a blank query', () => {
    const origin = { lat: 26.141, lon: 119.926 };

    expect(searchNames('', { origin, limit: 2 })).toEqual([
      '仁愛國小',
      '中正國中小',
    ]);
  });

  it('does not take an approximate position for the nearest', () => {
    const origin = getTownship('63000030');

    expect(search('', { origin })[0].isLocationApproximate).toBe(false);
  });

  it('counts the matches beyond the limit', () => {
    expect(searchSchools({ query: '', limit: 5 }).matchCount).toBe(11490);
  });

  it.each(['霍格華茲', '.*+', '|', '龍'.repeat(101)])(
    'finds nothing for unknown text %#',
    (query) => {
      expect(search(query)).toEqual([]);
    },
  );
});
