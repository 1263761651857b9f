import { createContext, useContext } from 'react';
import type { Services } from '../services';
import type { RootStore } from '../stores/RootStore';

export const StoresContext = createContext<RootStore | null>(null);

/** A component that reads a store's state must be an `observer`. */
export function useStores(): RootStore {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('useStores requires a StoresContext provider');
  }
  return stores;
}

export function useServices(): Services {
  return useStores().services;
}
