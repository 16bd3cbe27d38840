/** A value whose listeners are called on each change. Values are compared by `getKey`. */
export function createObservableValue(initialValue, getKey = value => value) {
  const listeners = new Set();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue(nextValue) {
      if (getKey(nextValue) === getKey(value)) return;
      value = nextValue;
      [...listeners].forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
