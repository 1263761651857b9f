import { normalizeSearchText } from '../../src/domain/searchText';

describe('normalizeSearchText', () => {
  it.each([
    ['writes 台 as 臺', '台中', '臺中'],
    ['converts full-width characters', 'Ｔａｉｐｅｉ１０１', 'taipei101'],
    ['lowers the case', 'TAMSUI', 'tamsui'],
    ['removes spaces of both widths', ' 大安　龍安 國小 ', '大安龍安國小'],
    ['removes straight and curly apostrophes', "Da'an Ren’ai", 'daanrenai'],
    ['removes punctuation', 'Yi-Fang, 國（中）小', 'yifang國中小'],
  ])('%s', (_name, text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});
