import { createContext, useContext } from 'react';
import type { Services } from '../services';
import type { AppStores } from '../stores/AppStores';

export const StoresContext = createContext<AppStores | null>(null);

/** A component that reads a store's state must be an `observer`. */
export function useStores(): AppStores {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('useStores requires a StoresContext provider');
  }
  return stores;
}

export function useServices(): Services {
  return useStores().services;
}
