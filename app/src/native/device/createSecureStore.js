const ACCOUNT_NAME = 'lapwing';

// The library stores one password for each service name.
const getServiceName = key => `app.lapwing.${key}`;

export function createSecureStore(Keychain) {
  return {
    async getSecret(key) {
      const credentials = await Keychain.getGenericPassword({ service: getServiceName(key) });
      return credentials ? credentials.password : null;
    },
    async setSecret(key, value) {
      await Keychain.setGenericPassword(ACCOUNT_NAME, value, {
        service: getServiceName(key),
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },
    async deleteSecret(key) {
      await Keychain.resetGenericPassword({ service: getServiceName(key) });
    },
  };
}
