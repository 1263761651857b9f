export const warnings = {
  title: 'Warnings',
  kinds: {
    heavy_rain: 'Heavy rain',
    typhoon: 'Typhoon',
    earthquake: 'Earthquake',
    heat: 'Heat',
    cold: 'Cold',
    marine: 'Marine',
    strong_wind: 'Strong wind',
  },
  severities: { advisory: 'Advisory', warning: 'Warning' },
  accessibleTitle: '{{severity}}: {{title}}',
  listSeparator: ', ',
  truncatedList: '{{list}} and {{remainder}} more',
  partOfCounty: '{{county}}: {{townships}}',
  moreCount: '{{remainder}} more',
  period: {
    until: 'until {{end}}',
    upcoming: '{{start}} to {{end}}',
    occurred: 'struck {{start}}',
  },
  check: {
    checking: 'Checking for warnings…',
    checked: 'Checked {{time}}',
    lastChecked: 'Last checked {{time}}',
    failed: 'Warnings could not be checked',
    incomplete: 'Some warnings could not be checked',
    missingKinds: 'No recent data: {{kinds}}',
    failedMessage:
      'There may be warnings in force. Try again, or see cwa.gov.tw.',
  },
  none: {
    here: 'No warnings here',
    elsewhere: '{{total}}\u00A0elsewhere',
    title: 'No warnings in Taiwan',
    message:
      'Save a school, fishing spot or trip, and Sunisle tells you when one covers it.',
  },
  sections: {
    savedPlaces: 'Your saved places',
    elsewhere: 'Elsewhere in Taiwan',
    nationwide: 'Across Taiwan',
  },
  detail: {
    inForce: 'In force',
    upcoming: 'Starts later',
    report: 'Earthquake report',
    issued: 'Issued',
    starts: 'Starts',
    occurred: 'Struck',
    expires: 'Until',
    affects: 'Covers {{places}}',
    advice: 'What to do',
    area: 'Area',
    wholeCounty: 'All districts',
    text: 'Official bulletin',
    textLanguage: 'In Chinese, as issued',
    earthquakeNote:
      'This is a report after the event, not an early warning. The intensity is the highest measured in the county.',
    source: 'Source: Central Weather Administration',
  },
  ended: {
    title: 'This warning has ended',
    message: 'It has expired or been lifted.',
    action: 'See current warnings',
  },
  unconfirmed: {
    title: 'This warning may have ended',
    message:
      'It could also have been extended. Stay careful until you can check again.',
  },
  advice: {
    heavy_rain: {
      first: 'Stay away from rivers, slopes and underpasses.',
      second: 'Never walk or drive through floodwater.',
      third: 'Allow extra time to travel, and go indoors if you hear thunder.',
    },
    typhoon: {
      first:
        'Stay indoors and away from windows. Avoid the coast and the mountains.',
      second:
        'Bring in loose objects, charge your phone, and keep water and a torch at hand.',
      third:
        'Check for school and work closures, and leave at once if told to evacuate.',
    },
    earthquake: {
      first: 'Expect aftershocks: drop, cover and hold on.',
      second:
        'If you smell gas, touch no switches or flames and get out. Leave a damaged building by the stairs, never the lift.',
      third:
        'Keep off mountain roads, and move to high ground if you felt strong or long shaking on the coast.',
    },
    heat: {
      first: 'Drink water often and avoid exercise around midday.',
      second:
        'Check on children and older people, and never leave anyone in a parked car.',
      third:
        'Cool anyone who is dizzy or sick and get medical help. Call 119 if they are confused or pass out.',
    },
    cold: {
      first: 'Dress in layers, and cover your head, neck and hands.',
      second: 'Keep a window open when you use a gas water heater.',
      third:
        'Check on older people and those with heart conditions. Protect crops and fish ponds.',
    },
    marine: {
      first: 'Stay off rocks, breakwaters and beaches.',
      second:
        'Keep boats in port, and secure moorings, cages and sluice gates.',
      third: 'If someone is swept away, call 118. Do not go in after them.',
    },
    strong_wind: {
      first: 'Keep clear of trees, signs, scaffolding and fallen power lines.',
      second: 'Secure or bring in anything that could blow away.',
      third:
        'Slow down on bridges and coast roads, and check ferries and flights before you go.',
    },
  },
};
