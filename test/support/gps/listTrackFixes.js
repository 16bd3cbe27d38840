/** The positions of a track as `{t, lat, lon, altitudeM}`, on a clock that starts at 0 and never goes back. */
export function listTrackFixes({ t = [], lat, lon, eleM }) {
  const fixes = [];
  let previousTimeS = null;
  let elapsedS = 0;
  for (let index = 0; index < t.length; index += 1) {
    if (![t[index], lat?.[index], lon?.[index]].every(Number.isFinite)) continue;
    if (lat[index] === 0 && lon[index] === 0) continue;
    elapsedS += Math.max(0, t[index] - (previousTimeS ?? t[index]));
    previousTimeS = t[index];
    fixes.push({ t: elapsedS, lat: lat[index], lon: lon[index], altitudeM: eleM?.[index] || null });
  }
  return fixes;
}
