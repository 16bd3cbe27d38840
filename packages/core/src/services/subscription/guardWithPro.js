/** Returns the service `methods`, each of which first requires an active entitlement. */
export function guardWithPro(entitlementStore, methods) {
  const guardedEntries = Object.entries(methods).map(([methodName, method]) => [
    methodName,
    async (...args) => {
      await entitlementStore.assertPro();
      return method(...args);
    },
  ]);
  return Object.fromEntries(guardedEntries);
}
