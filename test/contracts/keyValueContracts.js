function createContract(getMethodName, setMethodName, deleteMethodName) {
  return {
    async 'returns the latest value of each key'(store, expect) {
      await store[setMethodName]('peer:1', 'old');
      await store[setMethodName]('peer:1', '{"name":"Żółć"}');
      await store[setMethodName]('peer:2', 'other');
      expect(await store[getMethodName]('peer:1')).toBe('{"name":"Żółć"}');
      expect(await store[getMethodName]('peer:2')).toBe('other');
    },

    async 'returns null for a key that is unknown or deleted'(store, expect) {
      await store[setMethodName]('deleted', 'value');
      await store[deleteMethodName]('deleted');
      await store[deleteMethodName]('unknown');
      expect(await store[getMethodName]('deleted')).toBeNull();
      expect(await store[getMethodName]('unknown')).toBeNull();
    },
  };
}

export const secureStoreContract = createContract('getSecret', 'setSecret', 'deleteSecret');
export const keyValueStorageContract = createContract('getItem', 'setItem', 'removeItem');
