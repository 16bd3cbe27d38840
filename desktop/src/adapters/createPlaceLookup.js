async function loadGazetteer() {
  const { createGazetteer } = await import('@lapwing/server/services/gazetteer.js');
  return createGazetteer();
}

/** The `placeLookup` adapter on the gazetteer, whose large data is loaded by the first lookup. */
export function createPlaceLookup() {
  let gazetteerPromise = null;
  return {
    worksOffline: true,
    async findPlace(position) {
      gazetteerPromise ??= loadGazetteer();
      return (await gazetteerPromise).findPlace(position);
    },
  };
}
