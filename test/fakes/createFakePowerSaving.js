import { createObservableValue } from '@lapwing/shared/createObservableValue.js';

/** A `powerSaving` adapter whose user lifts the restriction as soon as the settings open. */
export function createFakePowerSaving() {
  const restriction = createObservableValue(null);
  return {
    getRestriction: async () => restriction.getValue(),
    openSettings: async () => restriction.setValue(null),
    subscribe: restriction.subscribe,

    restriction,
  };
}
