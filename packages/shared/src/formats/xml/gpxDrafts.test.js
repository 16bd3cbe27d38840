import {
  formatGpxTracks,
  listSteadyPoints,
  TRACK_START_TIME_MS,
} from '@lapwing/test/support/import/gpxTracks.js';
import { readActivityFile, readDraft } from '@lapwing/test/support/import/readActivityFile.js';
import { range } from 'es-toolkit/math';
import { describe, expect, it } from 'vitest';
import { SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../../constants/time.js';

const buildTrack = (name, type, startS) => ({ name, type, points: listSteadyPoints({ startS }) });
const getPeriod = draft => [
  (draft.startTimeMs - TRACK_START_TIME_MS) / 1000,
  draft.deviceTotals.elapsedS,
];
const readTracks = (...tracks) =>
  readActivityFile(formatGpxTracks(tracks)).drafts.map(draft => [
    draft.title,
    draft.sport,
    ...getPeriod(draft),
    draft.breakIndexes,
  ]);

describe('the tracks of one file', () => {
  it('are an activity for each day, in start order', () => {
    const tracks = [
      buildTrack('Later', 'running', 9 * SECONDS_PER_DAY),
      buildTrack('Out', 'running', 0),
      buildTrack('Back', undefined, 900),
      buildTrack(undefined, 'running', SECONDS_PER_DAY),
    ];
    expect(readTracks(...tracks)).toEqual([
      ['Out', 'run', 0, 1500, [61]],
      [null, 'run', SECONDS_PER_DAY, 600, []],
      ['Later', 'run', 9 * SECONDS_PER_DAY, 600, []],
    ]);
  });

  it('are an activity for each sport', () => {
    expect(
      readTracks(buildTrack('Leg 1', 'cycling', 0), buildTrack('Run', undefined, 660)),
    ).toEqual([
      ['Leg 1', 'ride', 0, 600, []],
      ['Run', 'run', 660, 600, []],
    ]);
  });

  it('stay one activity across a stop at midnight', () => {
    expect(
      readTracks(
        buildTrack('Night', 'running', 15 * SECONDS_PER_HOUR),
        buildTrack('Dawn', 'running', 18 * SECONDS_PER_HOUR),
      ),
    ).toHaveLength(1);
  });
});

describe('a step in time after the first 60 s', () => {
  function readPeriod(stepS, getNorthM = () => 0) {
    const firstPoints = range(-60, 0, 10).map(t => ({ t: t - stepS, northM: getNorthM(t) }));
    return getPeriod(
      readDraft(formatGpxTracks([{ points: [...firstPoints, ...listSteadyPoints()] }])),
    );
  }

  it.each([400 * SECONDS_PER_DAY, 2 * SECONDS_PER_HOUR, -SECONDS_PER_HOUR, -3 * SECONDS_PER_DAY])(
    'of %i s at the first fix corrects the earlier times',
    stepS => {
      expect(readPeriod(stepS)).toEqual([-60, 660]);
    },
  );

  it('is corrected in a later track too', () => {
    const points = [
      ...range(-60, 0, 10).map(t => ({ t: t - 30 * SECONDS_PER_DAY })),
      ...listSteadyPoints(),
    ];
    expect(readTracks(buildTrack('Earlier', 'running', -SECONDS_PER_DAY), { points })[1]).toEqual([
      null,
      'run',
      -60,
      660,
      [],
    ]);
  });

  it('is a wait if it is short, or if there were fixes before it', () => {
    expect(readPeriod(600)).toEqual([-660, 1260]);
    expect(readPeriod(2 * SECONDS_PER_HOUR, t => t)).toEqual([-7260, 7860]);
  });
});

it('keeps the water temperature apart from that of the air', () => {
  const points = listSteadyPoints({ markup: '<atemp>24</atemp><wtemp>11</wtemp>' });
  const { series } = readDraft(formatGpxTracks([{ points }]));
  expect([series.tempC[0], series['custom:Water temperature'][0]]).toEqual([24, 11]);
});
