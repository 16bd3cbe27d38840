import { encodeFit, toFitTimestamp } from '@lapwing/test/support/import/fitEncoder.js';
import { readDraft } from '@lapwing/test/support/import/readActivityFile.js';
import { deriveNumbers } from '@lapwing/test/support/numbers/deriveNumbers.js';
import { expect, it } from 'vitest';

const START = toFitTimestamp(Date.parse('2026-05-03T07:00:00Z'));

const buildSwimMessage = (name, startS, durationS, ...fields) => ({
  name,
  fields: [
    [2, 'uint32', START + startS],
    [name === 'length' ? 3 : 7, 'uint32', 1000 * durationS],
    ...fields,
  ],
});
const buildLength = (startS, stroke) => buildSwimMessage('length', startS, 30, [7, 'enum', stroke]);
const buildLap = (startS, durationS, distanceM) =>
  buildSwimMessage('lap', startS, durationS, [9, 'uint32', 100 * distanceM]);
const buildWallRecord = distanceM => ({
  name: 'record',
  fields: [
    [253, 'uint32', START + 30],
    [5, 'uint32', 100 * distanceM],
  ],
});

it('times a pool swim by its lengths when its records share a timestamp, and labels its laps', () => {
  const draft = readDraft(
    encodeFit([
      ...[25, 50, 75].map(buildWallRecord),
      ...[buildLength(0, 0), buildLength(30, 2), buildLength(80, 1)],
      ...[buildLap(0, 60, 50), buildLap(60, 20, 0), buildLap(80, 30, 25)],
      buildSwimMessage('session', 0, 110, [5, 'enum', 5], [44, 'uint16', 2500]),
    ]),
  );
  expect(draft.series).toMatchObject({
    t: [0, 30, 60, 70, 80, 110],
    distM: [0, 25, 50, 50, 50, 75],
  });
  const { movingTimeS, laps, listSplits } = deriveNumbers(draft);
  expect([movingTimeS, ...listSplits(50).map(split => split.movingTimeS)]).toEqual([90, 60, 30]);
  expect(laps).toMatchObject([{ stroke: 'mixed' }, { isRest: true }, { stroke: 'backstroke' }]);
});
