import { isDownhillSport } from '../constants/sports.js';

/** Whether an activity sets bests and segment ranks at all. A motor, a lift or the user rules both out. */
export const isRanked = ({ subSport, isExcluded }) =>
  !isExcluded && subSport !== 'ebike' && !isDownhillSport({ subSport });

/** Whether a segment effort lies outside every stretch of `measurement` that no human can do. */
export const isRankedEffort = ({ impossibleRanges = [] }, { startS, elapsedS }) =>
  !impossibleRanges.some(range => range.startS < startS + elapsedS && range.endS > startS);
