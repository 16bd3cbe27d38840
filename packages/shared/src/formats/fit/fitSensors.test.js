import { encodeFit, toFitTimestamp } from '@lapwing/test/support/import/fitEncoder.js';
import { readDraft } from '@lapwing/test/support/import/readActivityFile.js';
import { expect, it } from 'vitest';

const START = toFitTimestamp(Date.parse('2026-05-03T07:00:00Z'));

const buildMessage = (name, t, ...fields) => ({
  name,
  fields: [[253, 'uint32', START + t], ...fields],
});
const buildDevice = (type, ...fields) =>
  buildMessage('deviceInfo', 0, [1, 'uint8', type], ...fields);

it('lists each external sensor once, under one id whichever of its numbers a file has', () => {
  const messages = [
    buildDevice(11, [21, 'uint16', 168]),
    buildDevice(11, [2, 'uint16', 1], [3, 'uint32', 0xe69a_00a8]),
    buildDevice(123, [24, 'uint32', 0x257b_4516]),
    buildDevice(120),
    buildDevice(11, [3, 'uint32', 7], [25, 'enum', 5]),
    ...[0, 1].map(t => buildMessage('record', t, [4, 'uint8', 80])),
  ];
  expect(readDraft(encodeFit(messages)).sensors).toEqual([
    { id: 'power:168', kind: 'power', name: 'Garmin 168' },
    { id: 'speed:17686', kind: 'speed', name: '17686' },
  ]);
});
