/** The subject is `{monitor, setValue}`, where `setValue` changes the state of the device. */
function createContract(getterName, [initialValue, ...laterValues]) {
  return {
    'reports the current value without a subscriber'({ monitor, setValue }, expect) {
      expect(monitor[getterName]()).toEqual(initialValue);
      setValue(laterValues[0]);
      expect(monitor[getterName]()).toEqual(laterValues[0]);
    },

    'notifies a listener of each change until it unsubscribes'({ monitor, setValue }, expect) {
      const receivedValues = [];
      const unsubscribe = monitor.subscribe(value => receivedValues.push(value));
      [initialValue, ...laterValues].forEach(value => setValue(structuredClone(value)));
      unsubscribe();
      setValue(initialValue);
      expect(receivedValues).toEqual(laterValues);
    },
  };
}

export const appStateMonitorContract = createContract('isForeground', [true, false, true, false]);

export const networkMonitorContract = createContract('getStatus', [
  { isConnected: true, isWifi: true },
  { isConnected: true, isWifi: false },
  { isConnected: false, isWifi: false },
]);
