/** Browser storage belongs to an origin, whose port changes at each start, so the host stores. */
export function createWindowStorageServices({ adapters }) {
  return { windowStorage: adapters.keyValueStorage };
}
