import { getSchoolName } from '../../src/domain/school';
import { getSchool, getSchools } from '../../src/domain/schoolDirectory';
import { getTownship } from '../../src/domain/townships';

describe('school directory', () => {
  it('has 11,570 schools with distinct ids', () => {
    expect(new Set(getSchools().map((school) => school.id)).size).toBe(11570);
  });

  it('puts a school without coordinates at its township’s point', () => {
    const { lat, lon } = getTownship('63000050')!;

    expect(getSchool('university-3002')).toMatchObject({
      name: '臺北市立大學',
      lat,
      lon,
      isLocationApproximate: true,
    });
  });

  it('returns null for an unknown id', () => {
    expect(getSchool('elementary-000000')).toBeNull();
  });
});

describe('getSchoolName', () => {
  it('uses the short English name in English', () => {
    const school = {
      name: '龍安國小',
      englishName: 'Longan Elementary School',
    };

    expect(getSchoolName(school, 'en')).toBe('Longan Elementary');
  });

  it('falls back to Chinese when there is no English name', () => {
    const school = { name: '北一女中', englishName: null };

    expect(getSchoolName(school, 'en')).toBe('北一女中');
  });
});
