import { AxiosError } from 'axios';
import { createApiClient } from '../../src/api/client';

function createClient(status, data) {
  const adapter = jest.fn(async (config) => {
    const response = { status, data, headers: {}, config };
    if (status >= 400) {
      throw new AxiosError('Request failed', undefined, config, null, response);
    }
    return response;
  });
  return { api: createApiClient('https://api.sunisle.test', adapter), adapter };
}

it('times out after 10 seconds', async () => {
  const { api, adapter } = createClient(200, '[]');

  await api.get('/stations', {});

  expect(adapter.mock.calls[0][0].timeout).toBe(10_000);
});

it('escapes a path parameter', async () => {
  const { api, adapter } = createClient(200, '{}');

  await api.get('/articles/{id}', { path: { id: '../a?b' } });

  expect(adapter.mock.calls[0][0].url).toBe('/articles/..%2Fa%3Fb');
});

it('asks for the given language', async () => {
  const { api, adapter } = createClient(200, '[]');

  await api.get('/stations', { language: 'en' });

  expect(adapter.mock.calls[0][0].headers['Accept-Language']).toBe('en');
});

it("rejects with the server's error code", async () => {
  const { api } = createClient(404, '{"code":"outside_coverage"}');

  await expect(api.get('/weather', {})).rejects.toMatchObject({
    code: 'outside_coverage',
    status: 404,
  });
});

it("treats a captive portal's page as no connection", async () => {
  const { api } = createClient(200, '<html>Log in</html>');

  await expect(api.get('/weather', {})).rejects.toMatchObject({
    code: 'no_connection',
  });
});
