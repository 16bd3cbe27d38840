import { LapwingError } from '@lapwing/shared/LapwingError.js';

/** Makes each of `methods` reject with a LapwingError, whose code `getErrorCode(error)` may give. */
export function mapHealthErrors(methods, getErrorCode) {
  const wrapMethod =
    (methodName, method) =>
    async (...args) => {
      try {
        return await method(...args);
      } catch (cause) {
        const code = getErrorCode(cause) ?? 'health_read_failed';
        throw new LapwingError(code, `healthStore.${methodName}: ${cause.message}`, { cause });
      }
    };
  return Object.fromEntries(Object.entries(methods).map(entry => [entry[0], wrapMethod(...entry)]));
}
