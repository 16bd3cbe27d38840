import { createRouteGuide } from '../../routes/createRouteGuide.js';
import { createAlertGuide } from './createAlertGuide.js';
import { createLiveValuesGuide } from './createLiveValuesGuide.js';

/**
 * A guide watches one leg of a recording. It has no clock or I/O, so replay restores it.
 *
 * `createGuide(setup, leg)` takes the leg's start entry and `{addCue, getOptions, getStatus,
 * getRoutePoints, hasStep}`, and returns any of these methods. `mark` holds the totals at that moment.
 *
 * - `handlePoint(point, mark)`: a filtered point, whose `lat` is NaN if a sensor measured it.
 * - `handleFix(fix, mark)`: a fix that was accepted, unsmoothed, with its time `t`.
 * - `handleEntry(entry, mark)`: every entry of the journal, after it has taken effect.
 * - `getSnapshot(mark)`: becomes `guidance[name]` in the recording's snapshot.
 *
 * A cue is `{type, pulseCount, isUrgent, …values}`, to which the leg adds `sport` and `unitSystem`. It
 * is spoken, with `pulseCount` vibrations, and cuts earlier speech short if `isUrgent`. Of the cues of
 * one type that an entry causes, only the last is played.
 */
export const GUIDE_FACTORIES = {
  alerts: createAlertGuide,
  liveValues: createLiveValuesGuide,
  route: createRouteGuide,
};
