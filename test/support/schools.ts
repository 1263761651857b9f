export const LONGAN_SCHOOL = {
  id: 'elementary-333601',
  level: 'elementary',
  name: '龍安國小',
  englishName: 'Longan Elementary School',
  townshipCode: '63000030',
  lat: 25.0235,
  lon: 121.5352,
  isLocationApproximate: false,
};

export function createSchools(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    ...LONGAN_SCHOOL,
    id: `elementary-${index}`,
    englishName: `School ${index}`,
    lat: 24 + index / 100,
  }));
}

export async function saveSchools(stores, schools) {
  await Promise.all(schools.map((school) => stores.campus.addSchool(school)));
}
