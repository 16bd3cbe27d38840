/** Browser storage belongs to an origin, whose port changes at each start, so the host stores. */
export function createWindowStorageServices({ adapters, runtime: { events } }) {
  return {
    windowStorage: {
      ...adapters.keyValueStorage,
      /** Passes the `settings` that the window `windowId` changed to the other windows. */
      publishSettings: async (windowId, settings) =>
        events.emit({ type: 'deviceSettingsChange', windowId, settings }),
    },
  };
}
