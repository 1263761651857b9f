export const common = {
  appName: 'Sunisle',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  clear: 'Clear',
  delete: 'Delete',
  done: 'Done',
  remove: 'Remove',
  retry: 'Retry',
  save: 'Save',
  share: 'Share',
  loading: 'Loading',
  noData: 'No data',
  openSystemSettings: 'Open system settings',
  saveFailed: "Couldn't save. Free up some storage and try again.",
  cacheFailed: "Couldn't keep a copy for offline use. Your phone may be full.",
  unreadableRecord:
    "A saved item couldn't be read. It was set aside, and everything else is intact.",
  openFailed: 'No app on this phone can open that.',
  shareFailed: "Couldn't share. Please try again.",
  services: {
    health: 'Health',
    travel: 'Travel',
    fisheries: 'Fisheries',
    campus: 'Campus',
    science: 'Science',
    stations: 'Stations',
  },
  discard: {
    title: 'Discard your changes?',
    message: "What you've entered hasn't been saved.",
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  failure: {
    connection: {
      title: 'No connection',
      message: 'Check your network, then try again.',
    },
    coverage: {
      title: 'No weather here',
      message: 'Sunisle covers Taiwan and its coastal waters.',
    },
    server: {
      title: 'Not available right now',
      message: 'The problem is on our side. Try again in a moment.',
    },
    storage: {
      title: "Couldn't open your data",
      message:
        'Nothing was lost. Unlock your phone or free up some storage, then try again.',
    },
    crash: {
      title: 'Something went wrong',
      message: 'Your saved data is safe. Try again to carry on.',
    },
  },
  place: {
    title: 'Choose a place',
    search: 'Find a district',
    noMatch: 'No district matches “{{query}}”. Try its county.',
    useLocation: 'Use my location',
    locating: 'Finding you…',
    failure: {
      denied: "Location isn't allowed. Choose a district instead.",
      blocked:
        'Location is off for Sunisle. Allow it in system settings, or choose a district.',
      unavailable:
        "Couldn't find your position. Try again, or choose a district.",
      outside:
        'You seem to be outside Taiwan. Choose a district to see its weather.',
    },
  },
  time: {
    now: 'Now',
    today: 'Today',
    tomorrow: 'Tomorrow',
    todayAt: 'today {{time}}',
    tomorrowAt: 'tomorrow {{time}}',
    yesterdayAt: 'yesterday {{time}}',
    updated: 'Updated {{time}}',
    offline: 'Offline',
    hour: '{{hour}}:00',
    // dayjs patterns.
    datePattern: 'D MMM',
    longDatePattern: 'D MMMM',
    dateWithWeekday: '{{weekday}} {{date}}',
    weekdays: {
      day0: 'Sun',
      day1: 'Mon',
      day2: 'Tue',
      day3: 'Wed',
      day4: 'Thu',
      day5: 'Fri',
      day6: 'Sat',
    },
  },
};
