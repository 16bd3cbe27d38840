import { createObservableValue } from '@lapwing/shared/createObservableValue.js';

/** An observable object that is persisted in localStorage under `key`. */
export function createStoredState(key, defaults) {
  const { getValue, setValue, subscribe } = createObservableValue({
    ...defaults,
    ...JSON.parse(localStorage.getItem(key)),
  });
  subscribe(value => localStorage.setItem(key, JSON.stringify(value)));
  return { getValue, subscribe, updateValue: changes => setValue({ ...getValue(), ...changes }) };
}
