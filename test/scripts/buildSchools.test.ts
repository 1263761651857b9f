import {
  parseSchoolTable,
  readSchoolTable,
} from '../../scripts/readSchoolTable';
import { createSchoolRows } from '../../scripts/schoolRows';
import bundledRows from '../../src/data/generated/schools.json';

const REFERENCE_DIRECTORY = process.env.SUNISLE_REFERENCE_DATA_DIRECTORY;
const itWithReferenceData = REFERENCE_DIRECTORY ? it : it.skip;

const HEADER = 'id,level,name_zh,name_en,town_code,lat,lon';
const ROW = '012345,elementary,市立晴嶼國小,,63000030,25.0123456,121.5';

function buildRows(...lines: string[]) {
  return createSchoolRows(parseSchoolTable([HEADER, ...lines].join('\n')));
}

describe('school directory build', () => {
  itWithReferenceData('reproduces the bundled directory', () => {
    const tableRows = readSchoolTable(`${REFERENCE_DIRECTORY}/schools.csv`);

    expect(createSchoolRows(tableRows)).toEqual(bundledRows);
  });

  it('converts a table row', () => {
    expect(buildRows(ROW)).toEqual([
      ['012345', 'elementary', '晴嶼國小', null, '63000030', 25.01235, 121.5],
    ]);
  });

  it('reads a table with a BOM, CRLF and blank rows like a clean one', () => {
    const content = `\uFEFF${HEADER}\r\n${ROW}\r\n,,,,,,\r\n\r\n`;

    expect(createSchoolRows(parseSchoolTable(content))).toEqual(buildRows(ROW));
  });

  it('keeps missing coordinates null', () => {
    const [row] = buildRows('0001,university,晴嶼大學,,63000030,,');

    expect(row?.slice(5)).toEqual([null, null]);
  });

  it('accepts one code at two levels', () => {
    const juniorHighRow = ROW.replace('elementary', 'junior_high');

    expect(buildRows(ROW, juniorHighRow)).toHaveLength(2);
  });

  it.each([
    ['臺北市大安區晴嶼國民小學附設幼兒園', '晴嶼國小附設幼兒園'],
    ['臺北市大安區立人國民小學附設幼兒園', '立人國小附設幼兒園'],
    ['臺北市私立晴嶼幼兒園', '私立晴嶼幼兒園'],
    ['臺北市晴嶼非營利幼兒園（委託某協會辦理）', '晴嶼非營利幼兒園'],
    ['市立晴嶼國(中)小', '晴嶼國中小'],
    ['臺北市立大學', '臺北市立大學'],
  ])('shortens %s', (officialName, expected) => {
    const [row] = buildRows(ROW.replace('市立晴嶼國小', officialName));

    expect(row?.[2]).toBe(expected);
  });

  it.each(['Taipei Municipal Sunisle School', '"Sunisle School, Taipei City"'])(
    'drops the county from %s',
    (englishName) => {
      const [row] = buildRows(ROW.replace(',,', `,${englishName},`));

      expect(row?.[3]).toBe('Sunisle School');
    },
  );

  it('rejects a repeated school', () => {
    expect(() => buildRows(ROW, ROW)).toThrow('id elementary-012345');
  });

  it('rejects a code that lost its leading zero', () => {
    expect(() => buildRows(ROW.slice(1))).toThrow('Line 2 is invalid');
  });

  it('rejects coordinates outside Taiwan', () => {
    expect(() => buildRows(ROW.replace('121.5', '12.15'))).toThrow('at lon');
  });

  it('rejects an unknown township', () => {
    expect(() => buildRows(ROW.replace('63000030', '99999999'))).toThrow(
      'unknown town_code 99999999',
    );
  });

  it('names a missing column', () => {
    expect(() => parseSchoolTable('id,level,name_zh,name_en,lat,lon')).toThrow(
      'lacks town_code',
    );
  });

  it('rejects an empty table', () => {
    expect(() => buildRows()).toThrow('no rows');
  });
});
