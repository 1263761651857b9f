import { ApiError } from '../../src/api/client';
import {
  createArticle,
  createContentServices,
  publishRecords,
} from '../support/content';
import { loadStores } from '../support/renderApp';

/** Opens the article in a new launch. */
async function loadArticle(services, key = 'en:tides') {
  const { articleDetails } = (await loadStores(services)).content;
  await articleDetails.refresh(key);
  return articleDetails.getState(key);
}

let services;
beforeEach(async () => {
  services = createContentServices();
  await loadArticle(services);
});

it('requests an article in the language of its key', async () => {
  await loadArticle(services, 'zh-TW:tides');

  expect(services.api.getRequests('/articles/{id}').at(-1)).toMatchObject({
    language: 'zh-TW',
    path: { id: 'tides' },
  });
});

it('keeps an opened article for an offline launch', async () => {
  services.api.isOffline = true;

  expect(await loadArticle(services)).toMatchObject({
    status: 'offline',
    data: { body: 'The sea rises twice.' },
  });
});

it('does not serve the copy of another language', async () => {
  services.api.isOffline = true;

  expect(await loadArticle(services, 'zh-TW:tides')).toEqual({
    status: 'failed',
    errorCode: 'no_connection',
  });
});

it("shows an editor's change the next time that the article opens", async () => {
  publishRecords(services, '/articles', [
    createArticle({ body: 'Corrected.' }),
  ]);

  expect((await loadArticle(services)).data.body).toBe('Corrected.');
});

it('does not bring an unpublished article back when offline', async () => {
  publishRecords(services, '/articles', []);
  await loadArticle(services);
  services.api.isOffline = true;

  expect((await loadArticle(services)).data).toBeNull();
});

it('shows an article that is published again', async () => {
  publishRecords(services, '/articles', []);
  await loadArticle(services);
  publishRecords(services, '/articles', [createArticle()]);

  expect((await loadArticle(services)).data.title).toBe('Two tides a day');
});

it.each([
  ['data_unavailable', 503],
  ['no_connection', 404],
])('keeps the stored copy after %s with status %i', async (code, status) => {
  services.api.respond('/articles/{id}', () => {
    throw new ApiError(code, status);
  });

  expect((await loadArticle(services)).data.title).toBe('Two tides a day');
});
