import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { createBackupHarness } from '../../support/backup/createBackupHarness.js';
import { getCorpusPath, HAS_CORPUS, MISSING_CORPUS_MESSAGE } from '../../support/corpus.js';
import { encodeFit } from '../../support/import/fitEncoder.js';
import { createPairedDevices, syncPhone } from '../../support/sync/syncDevices.js';

const WORKOUT = { name: 'Hills', sport: 'run', steps: [{ kind: 'work' }] };
const FIT_STEP_TYPES = ['enum', 'uint32', 'enum', 'uint32', 'uint32', 'uint32', 'enum'];

/** A step is `[durationType, durationValue, targetType, targetValue, low, high, intensity]`. */
const buildFitWorkout = (...steps) =>
  encodeFit([
    { name: 'fileId', fields: [[0, 'enum', 5]] },
    ...steps.map(values => ({
      name: 'workoutStep',
      fields: values.map((value, index) => [index + 1, FIT_STEP_TYPES[index], value]),
    })),
  ]);

const buildTcxWorkout = steps =>
  `<TrainingCenterDatabase><Workouts><Workout Sport="Biking"><Name>Mixed</Name>${steps}</Workout></Workouts></TrainingCenterDatabase>`;

async function importWorkouts(files) {
  const { services, importContents } = await createBackupHarness();
  await importContents(files);
  return services.workouts.listWorkouts();
}

describe('workout files', () => {
  it('reads those of the corpus', async ({ skip }) => {
    skip(!HAS_CORPUS, MISSING_CORPUS_MESSAGE);
    const names = ['fit/trainerroad-workout.fit', 'tcx/workout-definition.tcx'];
    const workouts = await importWorkouts(
      Object.fromEntries(names.map(name => [name, readFileSync(getCorpusPath(name))])),
    );
    const describeStep = ({ kind, length, target }) =>
      [kind, length?.value ?? 'lap', target?.min, target?.max].join(' ').trim();
    expect(
      workouts.map(({ name, sport, steps }) => [name, sport, ...steps.map(describeStep)]),
    ).toEqual([
      [
        'Beech',
        'ride',
        'warmUp 600 158 205',
        'recovery lap 1 158',
        'work 2700 205 236',
        'coolDown 300 1 158',
        'coolDown lap 1 158',
      ],
      ['Run Mon 11/11', 'run', 'warmUp 300', 'work 1800', 'coolDown 300'],
    ]);
  });

  it('reads the offsets, scales and nested repeats of FIT', async () => {
    const work = {
      length: { type: 'distance', value: 400 },
      target: { metric: 'pace', min: 4, max: 4.5 },
    };
    const [workout] = await importWorkouts({
      'Track.fit': buildFitWorkout(
        [0, 600_000, 1, 0, 220, 240, 2],
        [1, 40_000, 0, 0, 4000, 4500, 0],
        [6, 1, 2, 2],
        [2, 225, 1, 0, 60, 70, 1],
        [6, 1, 2, 3],
        [5, 0, 1, 2, 0, 0, 3],
      ),
    });
    expect(workout).toMatchObject({
      name: 'Track',
      sport: 'run',
      steps: [
        {
          kind: 'warmUp',
          length: { type: 'time', value: 600 },
          target: { metric: 'hr', min: 120, max: 140 },
        },
        {
          kind: 'repeat',
          count: 3,
          steps: [
            work,
            work,
            { kind: 'recovery', length: null, target: { minPercent: 60, maxPercent: 70 } },
          ],
        },
        { kind: 'coolDown', length: null, target: { metric: 'hr', zone: 2 } },
      ],
    });
  });

  it('reads the repeats and targets of TCX', async () => {
    const formatPercent = (name, value) =>
      `<${name} x:type="HeartRateAsPercentOfMax_t">\n<Value>${value}</Value>\n</${name}>`;
    const [{ sport, steps }] = await importWorkouts({
      'a.tcx': buildTcxWorkout(`<Step><Repetitions>5</Repetitions>
        <Child><Name>Hard &amp; fast</Name><Duration><Meters>800</Meters></Duration><Intensity>Active</Intensity>
          <Target x:type="Speed_t"><SpeedZone><LowInMetersPerSecond>9</LowInMetersPerSecond><HighInMetersPerSecond>10</HighInMetersPerSecond></SpeedZone></Target></Child>
        <Child><Duration x:type="UserInitiated_t"/><Intensity>Resting</Intensity>
          <Target x:type="HeartRate_t"><HeartRateZone>${formatPercent('Low', 50)}${formatPercent('High', 65)}</HeartRateZone></Target></Child></Step>
        <Step><Duration><Seconds>90</Seconds></Duration><Target x:type="Cadence_t"><Low>95</Low><High>105</High></Target></Step>`),
    });
    expect(sport).toBe('ride');
    expect(steps).toMatchObject([
      {
        count: 5,
        steps: [
          {
            name: 'Hard & fast',
            length: { value: 800 },
            target: { metric: 'pace', min: 9, max: 10 },
          },
          {
            kind: 'recovery',
            length: null,
            target: { metric: 'hr', minPercent: 50, maxPercent: 65 },
          },
        ],
      },
      { length: { type: 'time', value: 90 }, target: { metric: 'cadence', min: 95, max: 105 } },
    ]);
  });

  it('refuses a faulty one with its reason', async () => {
    const { services, importContents } = await createBackupHarness();
    const { lines } = await importContents({
      'empty.fit': buildFitWorkout(),
      'empty.tcx': buildTcxWorkout(''),
      'inverted.fit': buildFitWorkout([0, 60_000, 4, 0, 1300, 1200]),
      'endless.fit': buildFitWorkout([0, 60_000], [6, 0, 2, 4e9]),
      'long.tcx': buildTcxWorkout('<Step></Step>'.repeat(5000)),
      'until.fit': buildFitWorkout([0, 60_000], [11, 0, 2, 280]),
      'forward.fit': buildFitWorkout([0, 60_000], [6, 5, 2, 3]),
    });
    expect(lines).toEqual([
      'empty.fit workout_file_no_steps',
      'empty.tcx workout_file_no_steps',
      'inverted.fit workout_file_inverted',
      'endless.fit workout_file_too_long',
      'long.tcx workout_file_too_long',
      'until.fit workout_file_conditional',
      'forward.fit workout_file_invalid',
    ]);
    expect(await services.workouts.listWorkouts()).toEqual([]);
  });

  it('says when a step has an ending or a target that it cannot keep', async () => {
    const { importContents } = await createBackupHarness();
    const { files } = await importContents({
      'open.fit': buildFitWorkout([5, 0, 2, 0], [0, 60_000, 0, 0]),
      'calories.fit': buildFitWorkout([4, 100, 2, 0], [6, 0, 2, 3]),
      'grade.fit': buildFitWorkout([0, 90_000, 5, 0, 400, 600]),
      'open.tcx': buildTcxWorkout('<Step><Duration><Seconds>30</Seconds></Duration></Step>'),
      'pulse.tcx': buildTcxWorkout(
        '<Step><Duration><HeartRate><Value>120</Value></HeartRate></Duration></Step>',
      ),
    });
    const reason = 'simplified_steps';
    expect(files.map(file => file.reason)).toEqual([null, reason, reason, null, reason]);
  });

  it('imports one once, as no activity, and undoes that', async () => {
    const { services, importContents, countRows } = await createBackupHarness();
    const files = { 'a.fit': buildFitWorkout([0, 60_000]) };
    const { undoId } = await importContents(files);
    expect((await services.imports.listImports()).imports).toMatchObject([{ importedCount: 1 }]);
    expect((await importContents(files)).files).toMatchObject([
      { status: 'skipped', items: [{ kind: 'workout', name: 'a' }] },
    ]);
    expect(await countRows('activities')).toBe(0);
    await services.fileImport.undoImport(undoId);
    expect(await services.workouts.listWorkouts()).toEqual([]);
  });
});

describe('stored workouts', () => {
  it('are in the backup', async () => {
    const [source, target] = [await createBackupHarness(), await createBackupHarness()];
    const workout = await source.services.workouts.createWorkout(WORKOUT);
    await target.restoreBytes(await source.exportBytes());
    expect(await target.services.workouts.listWorkouts()).toEqual([workout]);
  });

  it('sync each field, and their deletion', async () => {
    const { phone, desktop } = await createPairedDevices();
    const { id } = await desktop.services.workouts.createWorkout(WORKOUT);
    await syncPhone(phone);
    await phone.services.workouts.updateWorkout(id, { name: 'Long hills' });
    await desktop.services.workouts.updateWorkout(id, { steps: [{ kind: 'warmUp' }] });
    await syncPhone(phone);
    for (const { services } of [phone, desktop]) {
      expect(await services.workouts.listWorkouts()).toMatchObject([
        { name: 'Long hills', steps: [{ kind: 'warmUp' }] },
      ]);
    }
    await desktop.services.workouts.deleteWorkout(id);
    await syncPhone(phone);
    await expect(phone.services.workouts.updateWorkout(id, { name: 'Gone' })).rejects.toMatchObject(
      { code: 'workout_not_found' },
    );
  });
});
