export const home = {
  changePlace: '{{name}}. Change place',
  highAndLow: 'H\u00A0{{high}}\u00A0L\u00A0{{low}}',
  weekForecast: '7-day forecast',
  noForecast: 'No forecast is available for this place right now.',
  airQuality: 'Air quality',
  peakUv: 'peak {{uv}} today',
  recentRain: '{{amount}}\u00A0mm of rain in the past hour',
  sunrise: 'Sunrise',
  sunset: 'Sunset {{time}}',
  sources: {
    observed: 'Observed at {{source}}',
    substituted: 'No station nearby: the temperature is this hour’s forecast',
    forecast: 'Forecast for {{name}}, from {{time}}',
    air: 'Air quality: {{name}}, Ministry of Environment',
  },
};
