import { ApiError } from '../../src/api/client';
import { createFakeServices } from './fakeServices';
import { YUSHAN_STATION } from './places';
import { loadOnboardedStores, renderApp } from './renderApp';

export function createArticle(overrides = {}) {
  return {
    id: 'tides',
    category: 'marine',
    title: 'Two tides a day',
    summary: 'The Moon pulls the sea.',
    coverUrl: 'https://api.sunisle.test/tides.png',
    coverAlt: 'The Earth and the Moon',
    readingMinutes: 4,
    updatedAt: '2027-01-01T08:00:00+08:00',
    body: 'The sea rises twice.',
    imageUrls: ['https://api.sunisle.test/tides.png'],
    sources: [],
    ...overrides,
  };
}

export function createActivity(overrides = {}) {
  return {
    kind: 'attraction',
    title: 'Tataka',
    text: 'A high pass.',
    date: null,
    endDate: null,
    distanceKm: null,
    url: null,
    language: 'en',
    ...overrides,
  };
}

export function createStation(overrides = {}) {
  return {
    ...YUSHAN_STATION,
    history: 'Built in 1943.\n\nSolar power came in 1990.',
    duties: 'Observers clear the ice.',
    sources: [],
    relatedArticleIds: [],
    activities: [],
    activitiesAttribution: null,
    panoramaUrl: 'https://api.sunisle.test/mountain.webp',
    isPanoramaIllustration: true,
    panoramaHotspots: [
      {
        id: 'screen',
        title: 'Stevenson screen',
        text: 'It shades the thermometers.',
        yawDeg: 13,
        pitchDeg: -9,
      },
      {
        id: 'gauge',
        title: 'Rain gauge',
        text: 'It counts tips.',
        yawDeg: -14,
        pitchDeg: -13,
      },
    ],
    ...overrides,
  };
}

/** Serves `records` at `listPath` and by id, as the server does. */
export function publishRecords(services, listPath, records) {
  services.api.respond(listPath, records);
  services.api.respond(`${listPath}/{id}`, ({ path }) => {
    const record = records.find(({ id }) => id === path.id);
    if (!record) {
      throw new ApiError('not_found', 404);
    }
    return record;
  });
}

export function createContentServices({
  articles = [createArticle()],
  stations = [createStation()],
} = {}) {
  const services = createFakeServices();
  publishRecords(services, '/articles', articles);
  publishRecords(services, '/stations', stations);
  return services;
}

export async function openScreen(services, route?, params?) {
  await renderApp(await loadOnboardedStores(services), route, params);
}
