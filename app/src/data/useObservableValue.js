import { useSyncExternalStore } from 'react';

/** The value of a createObservableValue result, or what `selectValue` derives from it. */
export const useObservableValue = ({ subscribe, getValue }, selectValue = value => value) =>
  useSyncExternalStore(subscribe, () => selectValue(getValue()));
