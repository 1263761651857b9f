import type { home as english } from '../en/home';

export const home: typeof english = {
  changePlace: '{{name}}，更換地點',
  highAndLow: '最高 {{high}} 最低 {{low}}',
  weekForecast: '一週預報',
  noForecast: '這個地點目前沒有預報。',
  airQuality: '空氣品質',
  peakUv: '今天最高 {{uv}}',
  recentRain: '過去 1 小時雨量 {{amount}}\u00A0mm',
  sunrise: '日出',
  sunset: '日落 {{time}}',
  sources: {
    observed: '觀測站：{{source}}',
    substituted: '附近沒有測站，氣溫為這個小時的預報值',
    forecast: '預報地點：{{name}}（{{time}}）',
    air: '空氣品質：環境部 {{name}}',
  },
};
