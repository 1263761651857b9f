export const science = {
  subtitle: 'Stories to read together',
  education: {
    title: 'Disease education',
    subtitle: 'How the weather affects your health',
  },
  categories: {
    all: 'All',
    astronomy: 'Astronomy',
    meteorology: 'Weather',
    earthquake: 'Earthquakes',
    marine: 'Marine',
    disaster: 'Safety',
    health: 'Health',
  },
  readingTime: '{{minutes}} min',
  offline: 'Offline. Articles you have opened are still readable.',
  empty: {
    title: 'No articles here yet',
    message: 'New stories appear as soon as they are published.',
  },
  suggestions: 'Keep reading',
  medicalNotice:
    'General information, not a diagnosis. See a doctor if you feel unwell, and call 119 in an emergency.',
  shareCredit: 'From Science in Sunisle',
  content: {
    sources: 'Sources',
    storedCopy: 'Offline. This is the copy saved on your phone.',
    imageUnavailable: "The picture couldn't load",
    removed: {
      title: 'No longer available',
      message: 'The editors have taken this page down.',
      action: 'See what else there is',
    },
  },
};
