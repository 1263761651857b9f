import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { getCellKey, type Coordinates } from '../domain/coordinates';
import type { WeatherSnapshot } from '../domain/weather';
import type { RemoteCache, RemoteState } from '../stores/RemoteCache';
import { useStores } from './useStores';

/**
 * The state of `key`, kept current while the screen is focused. A null `key`
 * fetches nothing and stays `loading`. The caller must be an `observer`.
 */
export function useRemote<Data>(
  cache: RemoteCache<Data>,
  key: string | null,
): RemoteState<Data> {
  useFocusEffect(
    useCallback(
      () => (key === null ? undefined : cache.watch(key)),
      [cache, key],
    ),
  );
  return key === null ? { status: 'loading' } : cache.getState(key);
}

export function useSnapshot(
  coordinates: Coordinates | null,
): RemoteState<WeatherSnapshot> {
  return useRemote(useStores().weather, coordinates && getCellKey(coordinates));
}

/** For Retry and pull to refresh: fetches everything on the focused screen again. */
export function useRefresh(): () => Promise<void> {
  const { remoteCaches, warnings } = useStores();
  return useCallback(async () => {
    await Promise.all([
      ...remoteCaches.map((cache) => cache.refreshWatched({ force: true })),
      warnings.refresh(),
    ]);
  }, [remoteCaches, warnings]);
}
