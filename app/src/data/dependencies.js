import { createContext, useContext, useEffect, useEffectEvent } from 'react';

/** Holds the `{services, platformAdapters}` that the entry point passed to the app. */
export const DependenciesContext = createContext(null);

export function useServices() {
  return useContext(DependenciesContext).services;
}

export function usePlatformAdapters() {
  return useContext(DependenciesContext).platformAdapters;
}

/** Calls `listener(event)` for each core event of `eventType` while the component is mounted. */
export function useServiceEvent(eventType, listener) {
  const services = useServices();
  const handleEvent = useEffectEvent(event => {
    if (event.type === eventType) listener(event);
  });
  useEffect(() => services.subscribe(event => handleEvent(event)), [services]);
}
