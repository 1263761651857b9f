export const onboarding = {
  tagline: 'Taiwan’s weather, for the mountain, the sea and the school run.',
  chooseManually: 'Choose a district instead',
  notNow: 'Not now',
  location: {
    title: 'The weather where you are',
    text: 'Sunisle uses your location to find nearby stations, schools and clinics.',
  },
  privacy: {
    title: 'No account, no tracking',
    text: 'Only a position rounded to about 1\u00A0km goes to our server. What you save stays on this phone.',
  },
  notifications: {
    title: 'Hear about warnings',
    tagline: 'Heavy rain, typhoons, earthquakes and more.',
  },
  places: {
    title: 'Only for places you save',
    text: 'One notification when a warning covers your school, fishing spot or trip stop.',
  },
  kinds: {
    title: 'You choose the kinds',
    text: 'Turn any of them off in Settings. Warnings still show in the app.',
  },
};
