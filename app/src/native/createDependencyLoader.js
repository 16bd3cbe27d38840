import { memoizeSuccess } from './memoizeSuccess.js';

/**
 * Returns a function that resolves `{services, platformAdapters}`. The JavaScript runtime outlives
 * Android's activity, so every call shares one result. Each of `adapterFactories` receives the
 * adapters of those before it, and a call after a failure resumes at the factory that failed.
 */
export function createDependencyLoader(createServices, adapterFactories) {
  const factories = adapterFactories.map(memoizeSuccess);
  let latestListener;
  const loadDependencies = memoizeSuccess(async () => {
    const coreAdapters = { reportUpgradeProgress: progress => latestListener?.(progress) };
    const platformAdapters = {};
    for (const createAdapters of factories) {
      const adapters = await createAdapters({ coreAdapters, platformAdapters });
      Object.assign(coreAdapters, adapters.coreAdapters);
      Object.assign(platformAdapters, adapters.platformAdapters);
    }
    return { services: await createServices(coreAdapters), platformAdapters };
  });
  return onUpgradeProgress => {
    latestListener = onUpgradeProgress;
    return loadDependencies();
  };
}
