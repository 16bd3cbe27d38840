import { assertCount } from '@lapwing/shared/formats/fileLimits.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { buildReturnGeometry } from '@lapwing/shared/routes/routeGeometry.js';
import { routePlanSchema } from '@lapwing/shared/routes/routeSchemas.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import {
  finishAnswersSchema,
  getMaxTypedDistanceM,
  nextLegSchema,
  recordingOptionsSchema,
  recordingSetupSchema,
} from '@lapwing/shared/schemas/recording.js';
import { findElapsedS } from '@lapwing/shared/track/pauses.js';
import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';
import { readUnfinishedRecordingId } from '../../repositories/recordingEntries.js';
import { replayUntil, restoreSession, startSession } from './recordingSession.js';

const MAX_LEG_COUNT = 20;

const previewSchema = z.object({ usesLocation: z.boolean() }).nullable();
const startIndexSchema = z.int().nonnegative().default(0);

function assertSavable(drafts) {
  if (drafts.length === 0)
    throw new LapwingError('empty_recording', 'Every leg has a durationS of 0');
  for (const { sport, corrections, deviceTotals } of drafts) {
    const maxDistanceM = getMaxTypedDistanceM(sport, Math.round(deviceTotals.durationS));
    assertCount('distance_too_long', 'distanceM', corrections.distanceM, maxDistanceM);
  }
}

/** The user's commands. They run one at a time, after any unfinished recording is restored. */
export function createRecorderService(dependencies, runtime) {
  const { draftSaver, adapters, database, lifecycle, reportError, storageReserve } = dependencies;
  const { location } = runtime;
  const mutex = new Mutex();
  let isRestored = false;
  let lastFinishResult = null;

  async function restoreOnce() {
    if (isRestored) return;
    runtime.setSession(await restoreSession(dependencies));
    isRestored = true;
  }

  const defineCommand =
    operation =>
    (...args) =>
      mutex.runExclusive(async () => {
        await restoreOnce();
        return operation(...args);
      });

  function requireSession() {
    const session = runtime.getSession();
    if (session) return session;
    throw new LapwingError('no_recording', 'No recording is in progress');
  }

  async function addEntry(type, fields) {
    const writePromise = requireSession().addEntry(type, fields);
    runtime.updateInputs();
    await writePromise;
  }

  const setRoute = plan =>
    addEntry('route', { route: parseInput(routePlanSchema.nullable(), plan) });

  async function startRecording(input) {
    const setup = parseInput(recordingSetupSchema, input);
    const activeId = runtime.getSession()?.recording.id;
    if (activeId) {
      throw new LapwingError('recording_in_progress', `recordingId ${activeId} is in progress`);
    }
    if (!setup.isIndoor && (await location.refreshAccess()) !== 'granted') {
      throw new LapwingError('location_unavailable', `Location access is ${location.getAccess()}`);
    }
    const session = startSession(dependencies, setup);
    lastFinishResult = null;
    runtime.setSession(session);
    await session.journal.flush();
    storageReserve.allocateSpace();
  }

  async function resumeRecording() {
    if (requireSession().recording.usesLocation()) await location.refreshAccess();
    await addEntry('resume');
    storageReserve.allocateSpace();
  }

  async function setOptions(input) {
    const options = parseInput(recordingOptionsSchema, input);
    const currentOptions = runtime.getSession()?.recording.getOptions() ?? options;
    if (!isEqual(options, currentOptions)) await addEntry('options', { options });
  }

  // Without access to location the leg still starts, since its time must not be lost.
  async function startNextLeg(input) {
    const setup = parseInput(nextLegSchema, input);
    const { earlierLegs } = requireSession().getSnapshot();
    assertCount('too_many_legs', 'legCount', earlierLegs.length + 2, MAX_LEG_COUNT);
    await addEntry('nextLeg', setup);
    if (!setup.isIndoor) await location.refreshAccess();
  }

  /** The recording to save. `durationS` is the user's answer to when an interrupted one ended. */
  async function endRecording(session, durationS) {
    const { id, legStartS, openEnd } = session.getSnapshot();
    await addEntry('pause');
    if (!openEnd || durationS === null) return session.recording;
    parseInput(z.object({ durationS: z.number().max(openEnd.maxDurationS) }), { durationS });
    return replayUntil(database, id, legStartS + findElapsedS(openEnd.pauses, durationS));
  }

  // One transaction stores the legs and deletes the journal. If it fails, the recording is paused.
  async function finishRecording(input) {
    if (lastFinishResult) return lastFinishResult;
    const answers = parseInput(finishAnswersSchema, input ?? {});
    const session = requireSession();
    const drafts = (await endRecording(session, answers.durationS)).buildDrafts(answers);
    assertSavable(drafts);
    await storageReserve.releaseSpace();
    const outcomes = await session.journal.close(deleteStatements =>
      draftSaver.saveDrafts(drafts, {
        buildExtraStatements: ({ draftIndex }) => (draftIndex === 0 ? deleteStatements : []),
      }),
    );
    runtime.setSession(null);
    const activityIds = outcomes.map(({ activity }) => activity.id);
    lastFinishResult = { activityId: activityIds[0], activityIds };
    return lastFinishResult;
  }

  async function discardRecording() {
    await storageReserve.releaseSpace();
    await runtime.getSession()?.journal.close(statements => database.executeBatch(statements));
    runtime.setSession(null);
  }

  const service = {
    /** `{recording, writeErrorCode, gps, sensorValues}`, as in each `recorderState` event. */
    getState: defineCommand(runtime.getState),
    /** Resolves at once, while `getState` waits for the replay of an unfinished recording. */
    isRestoring: async () => !isRestored && (await readUnfinishedRecordingId(database)) !== null,
    /** Takes up an unfinished recording that has been stored since the start, by a recovery. */
    restoreRecording: defineCommand(async () => {
      isRestored = Boolean(runtime.getSession());
      lastFinishResult = null;
      await restoreOnce();
    }),
    startRecording: defineCommand(startRecording),
    pauseRecording: defineCommand(() => addEntry('pause')),
    resumeRecording: defineCommand(resumeRecording),
    startLap: defineCommand(() => addEntry('lap')),
    /** Follows a result of `routes.getPlan` from here on, or with null no route. */
    setRoute: defineCommand(setRoute),
    /** Follows the track so far in reverse. */
    returnToStart: defineCommand(() =>
      setRoute({ geometry: buildReturnGeometry(requireSession().recording.getRoutePoints(0)) }),
    ),
    /** Takes a leg's setup. With `hasTransition`, the leg starts at the next resumeRecording. */
    startNextLeg: defineCommand(startNextLeg),
    /** Keeps the route so far, and records only time and sensors from here on. */
    continueWithoutLocation: defineCommand(() => addEntry('locationOff')),
    /** Changes the options of the recording in progress, if there is one. */
    setOptions: defineCommand(setOptions),
    /** Takes finishAnswersSchema. Resolves the legs' `activityIds` and the first as `activityId`, also if repeated. */
    finishRecording: defineCommand(finishRecording),
    discardRecording: defineCommand(discardRecording),

    /** The route for the live map, from `startIndex` up to the recording's `routePointCount`. */
    getRoutePoints: async startIndex =>
      runtime.getSession()?.recording.getRoutePoints(parseInput(startIndexSchema, startIndex)) ??
      [],

    /** `{usesLocation}` while the Record screen is open, so that GPS and sensors get ready; else null. */
    async setPreview(input) {
      const preview = parseInput(previewSchema, input);
      runtime.setPreview(preview);
      if (preview?.usesLocation) await location.refreshAccess();
    },
    requestLocationAccess: location.requestAccess,
    openLocationSettings: location.openSettings,
  };

  const commandsByAction = {
    pause: service.pauseRecording,
    resume: service.resumeRecording,
    lap: service.startLap,
  };
  lifecycle.onStart(() => void service.getState().catch(reportError));
  lifecycle.onStop(() => mutex.waitForUnlock().then(storageReserve.releaseSpace));
  lifecycle.onStop(
    adapters.foregroundService.subscribe(action => commandsByAction[action]().catch(reportError)),
  );
  return service;
}
