import { clamp } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';
import { MAX_START_TIME_MS, MIN_START_TIME_MS } from '../constants/limits.js';
import { createLeg, isCapturing } from './createLeg.js';

export { isCapturing };

const HEARTBEAT_INTERVAL_S = 5;
// Just under the interval of a countdown.
const TIMED_HEARTBEAT_INTERVAL_S = 0.9;

const LEG_SUMMARY_NAMES = [
  'sport',
  'subSport',
  'customSportName',
  'isIndoor',
  'equipmentIds',
  'sensors',
  'hasDistance',
  'totals',
];

/**
 * The state machine of one recording: a leg for each sport, with optional transitions between them.
 * Its state depends only on the entries `{type, t, timeMs, …}` that it is given, with `t` in seconds
 * since the start, so replaying stored entries restores it exactly. `status` is that of the current
 * leg, or 'transition'.
 */
export function createRecording(startEntry) {
  const { id, utcOffsetS } = startEntry;
  // A phone whose clock was reset must still be able to save.
  const startTimeMs = clamp(startEntry.timeMs, MIN_START_TIME_MS, MAX_START_TIME_MS);
  // `{leg, startS, summary}` for each leg before the current one.
  const earlierLegs = [];
  let cues = [];
  let leg = createLeg(startEntry, addCue);
  let legStartS = 0;
  // `{setup, startS, isInterrupted}` from the end of `leg` until the leg of `setup` starts.
  let transition = null;

  function addCue(cue) {
    cues = [...cues.filter(({ type }) => type !== cue.type), cue];
  }

  const toTimeMs = timeS => startTimeMs + Math.round(timeS * 1000);
  const applyToLeg = entry =>
    leg.applyEntry(legStartS === 0 ? entry : { ...entry, t: entry.t - legStartS });

  // A pause just before it is part of the transition, as it is between the saved legs.
  function startTransition(entry) {
    applyToLeg({ type: 'pause', t: entry.t });
    const startS = legStartS + leg.getSnapshot(entry.t - legStartS).totals.t;
    transition = { setup: entry, startS, isInterrupted: false };
  }

  function startNextLeg(timeS) {
    const summary = pick(leg.getSnapshot(timeS - legStartS), LEG_SUMMARY_NAMES);
    earlierLegs.push({ leg, startS: legStartS, summary });
    leg = createLeg({ ...transition.setup, options: leg.getOptions() }, addCue);
    legStartS = timeS;
    transition = null;
  }

  function applyToTransition(entry) {
    if (entry.type === 'interruption') transition.isInterrupted = true;
    else if (entry.type !== 'resume') applyToLeg(entry);
    else if (transition.isInterrupted) transition.isInterrupted = false;
    else startNextLeg(entry.t);
  }

  function getStatus() {
    if (!transition) return leg.getStatus();
    return transition.isInterrupted ? 'interrupted' : 'transition';
  }

  function buildLegDraft({ leg: draftLeg, startS }, { distanceM, equipmentIds } = {}) {
    const draft = draftLeg.buildDraft();
    return {
      ...draft,
      source: 'recorded',
      startTimeMs: toTimeMs(startS),
      utcOffsetS,
      equipmentIds: equipmentIds ?? draft.equipmentIds,
      corrections: { distanceM: distanceM || null },
    };
  }

  // In a transition, the receiver gets ready for the next leg.
  const usesLocation = () => (transition ? !transition.setup.isIndoor : leg.usesLocation());

  return {
    id,
    getStatus,
    usesLocation,
    getSport: () => transition?.setup.sport ?? leg.sport,
    getOptions: () => leg.getOptions(),
    hasSensor: sensorId => leg.hasSensor(sensorId),
    getRoutePoints: startIndex => leg.getRoutePoints(startIndex),

    /** The time without entries after which a 'heartbeat', which only marks time, is due. */
    getHeartbeatIntervalS: () =>
      leg.isLapTimed() ? TIMED_HEARTBEAT_INTERVAL_S : HEARTBEAT_INTERVAL_S,

    /** Returns the cues that `entry` caused. A replay drops them. */
    applyEntry(entry) {
      if (entry.type === 'nextLeg') {
        startTransition(entry);
        if (!entry.hasTransition) startNextLeg(entry.t);
      } else if (transition) {
        applyToTransition(entry);
      } else {
        applyToLeg(entry);
      }
      return cues.splice(0);
    },

    /** The current leg at `timeS`, or in a transition the one before it. */
    getSnapshot: timeS =>
      Object.assign(leg.getSnapshot(timeS - legStartS), {
        id,
        legStartS,
        startTimeMs: toTimeMs(legStartS),
        status: getStatus(),
        usesLocation: usesLocation(),
        earlierLegs: earlierLegs.map(({ summary }) => summary),
        transition: transition && {
          nextSport: transition.setup.sport,
          durationS: Math.max(0, Math.round(timeS - transition.startS)),
        },
      }),

    /**
     * Ends a recording that was replayed only up to `endS`. `nextEntry` is the first one left out, if
     * any, and tells whether the app was still running then.
     */
    endAt(endS, nextEntry) {
      const wasRunning =
        getStatus() !== 'interrupted' && nextEntry && nextEntry.type !== 'interruption';
      applyToLeg({
        type: wasRunning ? 'pause' : 'interruption',
        t: endS,
        isDowntimeConfirmed: true,
      });
    },

    /**
     * An ActivityDraft for each leg of a paused recording whose timer has left 0:00, with the `answers`
     * of finishAnswersSchema. A transition is the time between two legs.
     */
    buildDrafts(answers) {
      const drafts = [...earlierLegs, { leg, startS: legStartS }]
        .map((timedLeg, index) => buildLegDraft(timedLeg, answers?.legs[index]))
        .filter(({ deviceTotals }) => Math.round(deviceTotals.durationS) > 0);
      const key = `recording:${id}`;
      const legCount = drafts.length;
      return drafts.map((draft, legIndex) => ({
        ...draft,
        rpe: answers?.rpe,
        ...(legCount > 1
          ? { sourceId: `${key}:${legIndex}`, multisport: { key, legIndex, legCount } }
          : { sourceId: key }),
      }));
    },
  };
}
