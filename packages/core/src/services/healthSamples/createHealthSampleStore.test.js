import { createFakeBaseAdapters } from '@lapwing/test/fakes/createFakeBaseAdapters.js';
import { createTestDatabase } from '@lapwing/test/support/createTestServices.js';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createServices } from '../../createServices.js';

async function createStore() {
  const adapters = { ...createFakeBaseAdapters(), database: await createTestDatabase() };
  const services = await createServices(adapters, [
    ({ stores }) => ({ store: stores.healthSampleStore }),
  ]);
  onTestFinished(services.close);
  return services.store;
}

const weight = { date: '2026-06-02', type: 'weight', value: 70.5 };
const sleep = { date: '2026-06-01', type: 'sleepH', value: 7.25 };

describe('healthSampleStore', () => {
  it('keeps one value for each date and type, and writes only changes', async () => {
    const store = await createStore();
    expect(await store.saveSamples([weight, sleep])).toHaveLength(2);
    expect(await store.saveSamples([{ ...weight, value: 71 }, sleep])).toHaveLength(1);
    expect(await store.listSamples()).toEqual([sleep, { ...weight, value: 71 }]);
  });

  it('adds only missing values, and deletes them by id', async () => {
    const store = await createStore();
    await store.saveSamples([weight]);
    const sampleIds = await store.addMissingSamples([{ ...weight, value: 80 }, sleep]);
    expect(await store.listSamples()).toEqual([sleep, weight]);
    await store.deleteSamples(sampleIds);
    expect(await store.listSamples()).toEqual([weight]);
    expect(await store.addMissingSamples([sleep])).toEqual(sampleIds);
  });

  it('filters by type and by inclusive dates', async () => {
    const store = await createStore();
    await store.saveSamples([weight, sleep]);
    expect(await store.listSamples({ types: ['sleepH'] })).toEqual([sleep]);
    expect(await store.listSamples({ fromDate: weight.date, toDate: weight.date })).toEqual([
      weight,
    ]);
  });

  it('leaves out an implausible value and rejects a malformed date', async () => {
    const store = await createStore();
    expect(await store.saveSamples([{ ...weight, value: 0 }, sleep])).toHaveLength(1);
    await expect(store.saveSamples([{ ...weight, date: '2/6/2026' }])).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});
