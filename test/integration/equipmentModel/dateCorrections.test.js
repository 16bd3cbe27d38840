import { expect, it } from 'vitest';
import { buildDraft } from '../../support/buildDraft.js';
import { getNoonMs } from '../../support/createEquipmentFixture.js';
import { createPairedDevices, syncPhone } from '../../support/sync/syncDevices.js';

const RUN_DAYS = [2, 4, 6, 12, 14, 16, 22, 24, 26];
const getJuneMs = day => getNoonMs(`06-${String(day).padStart(2, '0')}`);

const listOrders = steps =>
  steps.length <= 1
    ? [steps]
    : steps.flatMap(step =>
        listOrders(steps.filter(other => other !== step)).map(order => [step, ...order]),
      );

/**
 * Three pairs follow each other on 5 and 15 June, and the last is retired on 25 June. Each run's
 * distance is another power of two, so that a total names its runs.
 */
async function arrangeShoes(phone, runDevice) {
  const { equipment } = phone.services;
  const shoes = { name: 'Shoes', type: 'shoe', startDate: '2026-01-01', rules: [{ sport: 'run' }] };
  const ids = [(await equipment.createEquipment(shoes)).id];
  for (const day of [5, 15])
    ids.push(
      (await equipment.replaceEquipment(ids.at(-1), { timeMs: getJuneMs(day) })).equipmentId,
    );
  await equipment.retireEquipment(ids[2], getJuneMs(25));
  await syncPhone(phone);
  await runDevice.services.activities.saveDrafts(
    RUN_DAYS.map((day, index) =>
      buildDraft({ sport: 'run', startTimeMs: getJuneMs(day), distanceM: 10 * 2 ** index }),
    ),
  );
  return ids;
}

const sumRunsKm = days => days.reduce((sum, day) => sum + 2 ** RUN_DAYS.indexOf(day), 0) / 100;

const CORRECTIONS = {
  start: (equipment, ids) => equipment.updateEquipment(ids[1], { startDate: '2026-06-03' }),
  first: (equipment, ids) => equipment.retireEquipment(ids[0], getJuneMs(3)),
  second: (equipment, ids) => equipment.retireEquipment(ids[1], getJuneMs(17)),
  last: (equipment, ids) => equipment.retireEquipment(ids[2], getJuneMs(23)),
};

// With `isApart`, the desktop has the runs and makes every other correction before the devices sync.
const CASES = listOrders(Object.keys(CORRECTIONS)).map((order, index) => [order, index % 2 === 1]);

it.each(CASES)(
  'divides the runs by the final dates after the corrections %j (apart: %s)',
  async (order, isApart) => {
    const { phone, desktop } = await createPairedDevices();
    const ids = await arrangeShoes(phone, isApart ? desktop : phone);
    for (const [index, name] of order.entries())
      await CORRECTIONS[name]((isApart && index % 2 ? desktop : phone).services.equipment, ids);
    await syncPhone(phone);

    for (const { services } of [phone, desktop]) {
      const items = await Promise.all(ids.map(id => services.equipment.getEquipment(id)));
      expect(items.map(({ usedKm }) => usedKm)).toEqual(
        [[2], [4, 6, 12, 14, 16], [22]].map(sumRunsKm),
      );
    }
  },
);
