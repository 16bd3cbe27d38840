import { expect, it, vi } from 'vitest';
import { createDependencyLoader } from './createDependencyLoader.js';

const createBaseAdapters = async () => ({
  coreAdapters: { clock: 'clock' },
  platformAdapters: { locale: 'locale' },
});

it('passes earlier adapters to each factory and all core adapters to createServices', async () => {
  const loadDependencies = createDependencyLoader(Object.values, [
    createBaseAdapters,
    () => ({}),
    ({ coreAdapters }) => ({ coreAdapters: { sensorProvider: `uses ${coreAdapters.clock}` } }),
  ]);
  expect(await loadDependencies()).toEqual({
    services: [expect.any(Function), 'clock', 'uses clock'],
    platformAdapters: { locale: 'locale' },
  });
});

it('creates the services once for concurrent and later calls', async () => {
  const createServices = vi.fn();
  const loadDependencies = createDependencyLoader(createServices, [createBaseAdapters]);
  const [dependencies] = await Promise.all([loadDependencies(), loadDependencies()]);
  expect(await loadDependencies()).toBe(dependencies);
  expect(createServices).toHaveBeenCalledOnce();
});

it('retries after a failure without repeating the factories that succeeded', async () => {
  const firstFactory = vi.fn(createBaseAdapters);
  const secondFactory = vi.fn(() => ({}));
  secondFactory.mockImplementationOnce(() => {
    throw new Error('factory failed');
  });
  const createServices = vi.fn(() => 'services').mockRejectedValueOnce(new Error('disk is full'));
  const loadDependencies = createDependencyLoader(createServices, [firstFactory, secondFactory]);

  await expect(loadDependencies()).rejects.toThrow('factory failed');
  await expect(loadDependencies()).rejects.toThrow('disk is full');
  expect(await loadDependencies()).toMatchObject({ services: 'services' });
  expect([firstFactory, secondFactory].map(factory => factory.mock.calls.length)).toEqual([1, 2]);
});
