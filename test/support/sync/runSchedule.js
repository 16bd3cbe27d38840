// One random schedule of user actions and faults on devices that sync. It needs Vitest's fake timers.
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { vi } from 'vitest';
import { buildTrackDraft } from '../buildDraft.js';
import { syncUntilDisconnected } from './syncDevices.js';

const STEP_COUNT = 14;
const STEP_DURATION_MS = 2000;
const MAX_DELIVERED_MESSAGE_COUNT = 7;

function ignoreMissingSubject(error) {
  if (!['undo_expired', 'equipment_not_found'].includes(error.code)) throw error;
}

async function readRows({ database }, { startTimeMs }) {
  const sql =
    'SELECT id, title, deleted, updatedAtMs, updatedBy FROM activities WHERE startTimeMs = ?';
  return database.queryRows(sql, [startTimeMs]);
}

/** Runs `changeActivity(liveId)`, and adds to `workout.history` if that gives a new edit time. */
async function recordChange(kind, { device, workout }, changeActivity) {
  const previousRows = await readRows(device, workout);
  await changeActivity(previousRows.find(row => !row.deleted)?.id);
  for (const row of await readRows(device, workout)) {
    const previousRow = previousRows.find(({ id }) => id === row.id);
    if (previousRow?.updatedAtMs === row.updatedAtMs) continue;
    workout.history.push({ ...row, kind: previousRow ? kind : 'create' });
  }
}

const editActivity = (step, changes) =>
  recordChange(
    'edit',
    step,
    id => id && step.device.services.activities.updateActivity(id, changes),
  );

const ACTIONS = {
  // One of two files of the workout, of which the second completes the first with heart rate.
  importFile(step) {
    const format = step.pickItem(['gpx', 'fit']);
    const draft = buildTrackDraft({
      startTimeMs: step.workout.startTimeMs,
      sourceId: `${format}:${step.workout.startTimeMs}`,
      durationS: 20,
      distanceM: 60,
      intervalS: 5,
      getPoint: () => (format === 'fit' ? { hr: 140 } : {}),
    });
    return recordChange('import', step, () => step.device.services.activities.saveDrafts([draft]));
  },

  editTitle: step => editActivity(step, { title: `Title ${step.stepIndex}` }),

  deleteActivity: step =>
    recordChange('delete', step, async id => {
      if (!id) return;
      const { undoId } = await step.device.services.activities.deleteActivities([id]);
      step.workout.deletion = { device: step.device, undoId };
    }),

  async undoDeletion({ workout }) {
    const { device, undoId } = workout.deletion ?? {};
    if (device)
      await recordChange('undo', { device, workout }, () =>
        device.services.undo.undoChange(undoId),
      );
  },

  // Deleting the shoe changes the activity without an edit.
  async linkOrDeleteShoe(step) {
    const { equipment } = step.device.services;
    if (step.workout.shoe) return equipment.deleteEquipment(step.workout.shoe.id);
    step.workout.shoe = await equipment.createEquipment({ name: 'Shoe', type: 'shoe' });
    return editActivity(step, { equipmentIds: [step.workout.shoe.id] });
  },

  syncPhone: ({ phone }) => phone.services.sync.syncNow(),

  dropConnection: ({ phone, network, random }) =>
    syncUntilDisconnected(
      { phone, network },
      {
        messageCount: 2 + Math.floor(random() * MAX_DELIVERED_MESSAGE_COUNT),
        isOnlyResponseLost: random() < 0.5,
      },
    ),

  async restartDevice({ device }) {
    device.services = await device.restartServices();
    await device.services.sync.syncNow?.();
  },
};

const ACTION_WEIGHTS = {
  importFile: 8,
  editTitle: 8,
  deleteActivity: 5,
  undoDeletion: 3,
  linkOrDeleteShoe: 3,
  syncPhone: 6,
  dropConnection: 4,
  restartDevice: 1,
};

const WEIGHTED_ACTION_NAMES = Object.entries(ACTION_WEIGHTS).flatMap(([name, weight]) =>
  Array(weight).fill(name),
);

/**
 * Resolves the `workout` that the schedule acted on: its `startTimeMs`, the `history` of rows that
 * user actions wrote, and the `steps` for a failure message.
 */
export async function runSchedule({ network, phones, desktop }, { scheduleIndex, random }) {
  const pickItem = items => items[Math.floor(random() * items.length)];
  const devices = [...phones, desktop];
  const workout = {
    startTimeMs: Date.UTC(1990, 0, 1) + scheduleIndex * MILLISECONDS_PER_DAY,
    history: [],
    steps: [],
  };
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const actionName = stepIndex === 0 ? 'importFile' : pickItem(WEIGHTED_ACTION_NAMES);
    const [device, phone] = [pickItem(devices), pickItem(phones)];
    workout.steps.push(
      `${actionName}(device ${devices.indexOf(device)}, phone ${phones.indexOf(phone)})`,
    );
    await ACTIONS[actionName]({
      device,
      phone,
      network,
      workout,
      stepIndex,
      random,
      pickItem,
    }).catch(ignoreMissingSubject);
    devices.forEach(({ clock }) => clock.advanceTime(STEP_DURATION_MS));
    await vi.advanceTimersByTimeAsync(0);
  }
  return workout;
}
