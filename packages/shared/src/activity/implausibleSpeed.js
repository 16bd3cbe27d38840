/** A shorter activity may be a sprint, for which the limits below are too low. */
export const MIN_CHECKED_DISTANCE_M = 1500;

/** Average speeds beyond what a very good amateur sustains. */
export const MAX_PLAUSIBLE_SPEED_MPS = {
  swim: 2.2,
  walk: 3,
  hike: 3,
  run: 6.5,
  row: 6.5,
  ride: 17,
};

/** The sport that an implausible `avgSpeedMps` most likely belongs to. */
export function suggestSport(avgSpeedMps) {
  return (
    ['run', 'ride'].find(sport => avgSpeedMps <= 0.8 * MAX_PLAUSIBLE_SPEED_MPS[sport]) ?? 'other'
  );
}
