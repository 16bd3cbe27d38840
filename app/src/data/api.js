import { CHANGE_TOPICS } from '@lapwing/shared/constants/changeTopics.js';
import { createApi } from '@reduxjs/toolkit/query/react';
import { useCallback } from 'react';

/** Runs an endpoint's query, `['service.method', ...args]`, against the injected services. */
async function runServiceQuery([methodPath, ...args], { extra: { services } }) {
  const [serviceName, methodName] = methodPath.split('.');
  try {
    // RTK Query treats undefined data as a malformed result.
    return { data: (await services[serviceName][methodName](...args)) ?? null };
  } catch (error) {
    if (!error.code) console.error(`${methodPath} failed`, error);
    const { code = 'unexpected', message, details = {} } = error;
    return { error: { code, message, details } };
  }
}

/** Each feature adds its endpoints with `api.injectEndpoints`. Tags are the core's change topics. */
export const api = createApi({
  baseQuery: runServiceQuery,
  tagTypes: Object.values(CHANGE_TOPICS),
  // The default holds every invalidation back until no mutation is pending, and an import is one
  // mutation that can take minutes.
  invalidationBehavior: 'immediately',
  endpoints: build => ({ callService: build.mutation({ query: call => call }) }),
});

/** A mutation whose argument is `['service.method', ...args]`, for callers that choose the method. */
export const { useCallServiceMutation } = api;

/** Returns `callService(methodPath, ...args)`, which rejects with `{code, message, details}`. */
export function useServiceCall() {
  const [runMutation] = useCallServiceMutation();
  return useCallback((...call) => runMutation(call).unwrap(), [runMutation]);
}
