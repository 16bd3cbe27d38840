/** Tells the host whether a street map covers the centre of the view, each time that changes. */
export function bindStreetCoverage(map, store, host) {
  let reportedValue = null;
  function reportCoverage() {
    const { lat, lng } = map.getCenter().wrap();
    const hasStreets = store.state.streetMaps.some(
      ({ south, west, north, east }) => lat >= south && lat <= north && lng >= west && lng <= east,
    );
    if (hasStreets !== reportedValue) host.onCoverageChange(hasStreets);
    reportedValue = hasStreets;
  }
  map.on('moveend', reportCoverage);
  store.subscribe(['streetMaps'], reportCoverage);
}
