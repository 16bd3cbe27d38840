/** The page's copy of TrackMap's props. The host sends only the keys that changed. */
export function createStore(map) {
  const state = {};
  const subscriptions = [];

  /** Calls `listener(state)` whenever one of `keys` changes, in order of subscription. */
  const subscribe = (keys, listener) => subscriptions.push({ keys, listener });

  return {
    state,
    subscribe,

    /** Keeps the Leaflet layers that `createLayers(state)` returns on the map. */
    bindLayers(keys, createLayers) {
      let layers = [];
      subscribe(keys, () => {
        layers.forEach(layer => layer.remove());
        layers = createLayers(state);
        layers.forEach(layer => layer.addTo(map));
      });
    },

    applyChanges(changes) {
      Object.assign(state, changes);
      for (const { keys, listener } of subscriptions) {
        if (keys.some(key => key in changes)) listener(state);
      }
    },
  };
}
