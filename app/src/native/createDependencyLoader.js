/** Returns a function that shares the first result of `load` that is not a rejection. */
function memoizeSuccess(load) {
  let promise = null;
  const loadOrReset = async parameter => {
    try {
      return await Promise.resolve(parameter).then(load);
    } catch (error) {
      promise = null;
      throw error;
    }
  };
  return parameter => (promise ??= loadOrReset(parameter));
}

/**
 * Returns a function that resolves `{services, platformAdapters}`. The JavaScript runtime outlives
 * Android's activity, so every call shares one result. Each of `adapterFactories` receives the
 * adapters of those before it, and a call after a failure resumes at the factory that failed.
 */
export function createDependencyLoader(createServices, adapterFactories) {
  const factories = adapterFactories.map(memoizeSuccess);
  return memoizeSuccess(async () => {
    const coreAdapters = {};
    const platformAdapters = {};
    for (const createAdapters of factories) {
      const adapters = await createAdapters({ coreAdapters, platformAdapters });
      Object.assign(coreAdapters, adapters.coreAdapters);
      Object.assign(platformAdapters, adapters.platformAdapters);
    }
    return { services: await createServices(coreAdapters), platformAdapters };
  });
}
