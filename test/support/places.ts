export const FORECAST_POINTS = [
  { id: 'D1', name: '玉山', category: 'mountain', lat: 23.47, lon: 120.9573 },
  {
    id: 'D2',
    name: '中央尖山',
    category: 'mountain',
    lat: 24.3112,
    lon: 121.4099,
  },
  {
    id: 'D3',
    name: '七星山',
    category: 'mountain',
    lat: 25.1707,
    lon: 121.5534,
  },
  { id: 'B1', name: '七星潭', category: 'beach', lat: 24.03, lon: 121.628 },
  {
    id: 'S1',
    name: '三仙台',
    category: 'scenic_area',
    lat: 23.1235,
    lon: 121.412,
  },
  {
    id: 'P1',
    name: '八斗子漁港',
    category: 'port',
    lat: 25.1425,
    lon: 121.7905,
  },
];

export const YUSHAN_STATION = {
  id: '467550',
  name: 'Yushan Weather Station',
  county: 'Nantou County',
  summary: 'The highest station.',
  lat: 23.4876,
  lon: 120.9595,
  altitudeM: 3845,
  setting: 'mountain',
  imageUrl: 'https://api.sunisle.test/yushan.webp',
  isImageIllustration: true,
};
