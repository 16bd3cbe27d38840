import { useSyncExternalStore } from 'react';

export const useObservableValue = ({ subscribe, getValue }) =>
  useSyncExternalStore(subscribe, getValue);
