export const fisheries = {
  add: 'Add a spot',
  limit: 'You can keep up to {{limit}} spots. Delete one to add another.',
  spotCount_one: '{{count}} spot',
  spotCount_other: '{{count}} spots',
  tileEmpty: 'Waves, wind and tides',
  noSeaData: 'No sea data',
  listSeparator: ', ',
  empty: {
    title: 'No spots yet',
    message:
      'Save where you fish or farm, and see waves, wind and tide before you set out.',
  },
  notFound: {
    title: 'This spot is gone',
    message: 'It was deleted from this phone. Go back to see your other spots.',
  },
  types: {
    coastal: 'Coastal or rock fishing',
    port: 'Port',
    sea: 'Sea farming',
    land: 'Land farming',
  },
  shortTypes: {
    coastal: 'Shore fishing',
    port: 'Port',
    sea: 'Sea farm',
    land: 'Land farm',
  },
  metrics: {
    waves: 'Waves',
    forecastWaves: 'Waves (est.)',
    wavesOf: 'Waves {{height}}',
    seaWind: 'Sea wind',
    seaTemperature: 'Sea temp.',
    nextTide: 'Next tide',
    forecastLow: 'Low {{when}}',
    wavePeriod: 'Wave period {{seconds}}\u00A0s',
  },
  winds: {
    n: 'N wind',
    ne: 'NE wind',
    e: 'E wind',
    se: 'SE wind',
    s: 'S wind',
    sw: 'SW wind',
    w: 'W wind',
    nw: 'NW wind',
  },
  lowTimes: {
    today: { daytime: 'today', night: 'tonight' },
    later: { daytime: 'on {{weekday}}', night: '{{weekday}} night' },
  },
  cautions: {
    roughSea: {
      short: 'Rough sea forecast',
      now: 'Rough sea forecast now: waves up to {{height}}',
      later: 'Rough sea forecast from {{time}}: waves up to {{height}}',
      swellAdvice:
        'Long swell can sweep the shore without notice. Keep off rocks and breakwaters.',
      advice: 'Keep off rocks and breakwaters.',
      farmAdvice: 'Check moorings and nets beforehand.',
    },
    coldSnap: {
      short: 'Cold forecast',
      summary: 'Air forecast to fall to {{temperature}} {{when}}',
      summaryWithOnset:
        'Air forecast below range {{onset}}, and down to {{temperature}} {{when}}',
      advice:
        'That is below the indicative range for {{names}}. Check the water, put up windbreaks and feed less.',
    },
    origin: 'From the forecast; not an official warning.',
  },
  chart: {
    title: 'Next 72 hours',
    windPeak: 'Wind up to {{wind}}',
    marineSummary:
      'Waves and wind for the next 72 hours. Highest waves: {{readout}}. {{windPeak}}.',
    airSummary:
      'Air temperature and rain chance for the next 72 hours. Coldest: {{temperature}}, {{time}}.',
    expired: 'No current forecast. Refresh when you are online.',
    noSeaData: 'No sea data: there is no wave forecast for this spot.',
  },
  inland:
    'No sea data here, so this is the land forecast. Waves and tides cover only the sea and the coast.',
  tides: {
    title: 'Tides',
    types: { high: 'High tide', low: 'Low tide' },
    event: '{{type}} {{time}}',
    trends: { rising: 'Rising', falling: 'Falling' },
    countdown: { high: 'high in {{duration}}', low: 'low in {{duration}}' },
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    sunTimes: 'Sunrise {{sunrise}} · Sunset {{sunset}}',
    datum: 'Heights are from local mean sea level.',
    noSeaData: 'No sea data: there is no current tide table for this spot.',
  },
  species: {
    seaTemperature: 'Sea temperature',
    title: 'Your species',
    inRange: 'In range',
    outOfRange: 'Out of range',
    range: 'Indicative {{range}}',
    bases: {
      farming: 'farmed',
      wild: 'wild fish',
      angling: 'angling in Japan',
    },
    airMarker:
      'The ring marks the lowest forecast air temperature, {{temperature}}. Water cools more slowly than air.',
    notPond: 'Sea temperature is measured off the coast. Your pond may differ.',
    choose: 'Choose species',
  },
  sources: {
    title: 'Sources',
    wave: 'Waves now',
    seaTemp: 'Sea temperature',
    marineForecast: 'Wave and wind forecast',
    tide: 'Tide table',
    temperature: 'Air temperature',
    forecast: 'Land forecast',
    measured: 'measured {{time}}',
    forecasted: 'forecast, {{time}}',
    species: 'Species ranges',
    speciesNote:
      'Indicative only: model-compiled from these sites and not reviewed by a specialist.',
  },
  editor: {
    newTitle: 'New spot',
    editTitle: 'Edit spot',
    position: 'Position',
    choosePosition: 'Choose a place',
    changePosition: 'Change position',
    map: 'Map of the spot',
    name: 'Spot name',
    namePlaceholder: 'e.g. Badouzi',
    type: 'Activity',
    species: 'Species',
    speciesCount: '{{selectedCount}} of {{maxSpeciesCount}}',
    speciesHint:
      'Optional. Each is shown with its indicative temperature range.',
    speciesGroups: { farmed: 'Farmed', wild: 'Wild catch' },
    save: 'Save spot',
    errors: {
      nameRequired: 'Give the spot a name.',
      nameTooLong: 'Use {{maxNameLength}} characters or fewer.',
      positionRequired: 'Choose where the spot is.',
      tooManySpecies:
        'You can choose up to {{maxSpeciesCount}} species. Remove one first.',
    },
  },
  delete: {
    action: 'Delete spot',
    actionNamed: 'Delete {{name}}',
    title: 'Delete “{{name}}”?',
    message: "You will no longer get warnings for it. This can't be undone.",
    done: 'Spot deleted',
  },
};
