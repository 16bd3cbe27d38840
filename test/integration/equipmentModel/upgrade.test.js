// Release 1 wrote both fixtures. Its library has what is no longer possible: two chains on one bike,
// two pairs of shoes on one run, and a link from after a retirement.
import { createDatabase } from '@lapwing/desktop/adapters/createDatabase.js';
import { keyBy } from 'es-toolkit/array';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { createEquipmentFixture } from '../../support/createEquipmentFixture.js';
import { unpackDatabase } from '../../support/releasedFormats.js';

const readFixture = name =>
  readFileSync(join(import.meta.dirname, '../../fixtures/release1', name));
const keyByName = items => keyBy(items, ({ name }) => name);

it('gives the items, mounts and defaults of release 1 the same usage', async () => {
  const database = createDatabase(await unpackDatabase(readFixture('equipment.db.gz')));
  onTestFinished(database.close);
  const { services, equipment, addRun, readLinkedIds } = await createEquipmentFixture({ database });
  await services.tasks.waitForJobs();
  const items = keyByName(await equipment.listEquipment());
  expect(items).toMatchObject(keyByName(JSON.parse(readFixture('equipment.json'))));

  expect(items['Daily 2'].rules).toEqual([{ sport: 'run' }, { sport: 'walk', isIndoor: false }]);
  expect(await readLinkedIds(await addRun('05-20', 5))).toEqual([items.Daily.id]);
  const { linkable } = await equipment.previewRules(items.Racer.id, [{ subSport: 'trail' }]);
  expect(linkable.distanceM).toBe(9000);
});
