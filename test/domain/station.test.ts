import { hasActivityEnded, searchStations } from '../../src/domain/station';

const STATIONS = [
  { name: '臺北氣象站', county: '臺北市' },
  { name: 'Sun Moon Lake Weather Station', county: 'Nantou County' },
];

it.each([
  ['台北', '臺北氣象站'],
  [' SUNMOON ', 'Sun Moon Lake Weather Station'],
  ['ｎａｎｔｏｕ', 'Sun Moon Lake Weather Station'],
])('finds a station by "%s"', (query, expectedName) => {
  expect(searchStations(STATIONS, query).map(({ name }) => name)).toEqual([
    expectedName,
  ]);
});

it.each([
  [null, null, false],
  ['2027-01-10', null, true],
  ['2027-01-11', null, false],
  ['2027-01-01', '2027-01-10', true],
  ['2027-01-01', '2027-01-11', false],
])(
  'on 11 January, an activity from %s to %s has ended: %s',
  (date, endDate, expected) => {
    expect(hasActivityEnded({ date, endDate }, '2027-01-11')).toBe(expected);
  },
);
