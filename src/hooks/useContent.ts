import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { getDetailKey } from '../stores/ContentStore';
import type { RemoteCache, RemoteState } from '../stores/RemoteCache';
import { useLanguage } from './useLanguage';
import { useRemote } from './useRemote';

/** Unlike `useRemote`, fetches on every focus, so that an editor's change shows at once. */
export function useLatestList<Item>(
  cache: RemoteCache<Item[]>,
): RemoteState<Item[]> {
  const language = useLanguage();
  useFocusEffect(
    useCallback(() => {
      void cache.refresh(language, { force: true });
    }, [cache, language]),
  );
  return useRemote(cache, language);
}

export function useDetail<Detail>(
  cache: RemoteCache<Detail | null>,
  id: string,
): RemoteState<Detail | null> {
  return useRemote(cache, getDetailKey(useLanguage(), id));
}
