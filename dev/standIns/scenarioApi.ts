import { ApiError, type ApiClient } from '../../src/api/client';
import { HOUR_MS } from '../../src/domain/taiwanTime';
import type { WeatherSnapshot } from '../../src/domain/weather';
import { activeScenarios } from '../scenarios';

const SLOW_DELAY_MS = 4000;

function getSnapshotOverrides(): Partial<WeatherSnapshot> {
  return {
    ...(activeScenarios.has('fixedSnapshot') && { uv: 9, seaTempC: 18 }),
    ...(activeScenarios.has('oldData') && {
      fetchedAt: new Date(Date.now() - 7 * HOUR_MS).toISOString(),
    }),
  };
}

/** The real client, with the active scenarios applied around it. */
export function createScenarioApi(api: ApiClient): ApiClient {
  return {
    baseUrl: api.baseUrl,
    async get(path, request) {
      if (activeScenarios.has('slow')) {
        await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
      }
      if (activeScenarios.has('offline')) {
        throw new ApiError('no_connection', null);
      }
      const response = await api.get(path, request);
      if (path === '/weather') {
        Object.assign(response.body as WeatherSnapshot, getSnapshotOverrides());
      }
      if (activeScenarios.has('deviceClock')) {
        response.headers.date = new Date().toUTCString();
      }
      return response;
    },
  };
}
