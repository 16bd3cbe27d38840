import { LapwingError } from '@lapwing/shared/LapwingError.js';

export const createUnreachableError = () =>
  new LapwingError('sync_unreachable', 'the connection failed');

function rejectOnAbort(promise, signals) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(createUnreachableError());
    signals.forEach(signal => signal.addEventListener('abort', handleAbort));
    promise
      .then(resolve, reject)
      .finally(() => signals.forEach(signal => signal.removeEventListener('abort', handleAbort)));
  });
}

/** A network in memory, which makes a `syncTransport` for each device on it. */
export function createFakeSyncNetwork() {
  const listeners = new Set();
  let desktopCount = 0;
  let interceptor = null;

  async function deliverMessage(address, text) {
    const listener = [...listeners].find(({ transport }) => transport.address === address);
    if (!listener) throw createUnreachableError();
    return rejectOnAbort(listener.handleMessage(text), [listener.controller.signal]);
  }

  return {
    deliverMessage,

    /** `interceptMessage(text, deliver)` resolves the answer that a phone gets; null removes it. */
    setInterceptor(interceptMessage) {
      interceptor = interceptMessage;
    },

    /** Assigning the result's `address` moves the desktop. */
    createDesktopTransport(deviceName = 'Study') {
      const transport = {
        role: 'desktop',
        deviceName,
        address: `192.0.2.${++desktopCount}:47816`,
        async listen({ deviceId, handleMessage }) {
          const listener = {
            transport,
            deviceId,
            handleMessage,
            controller: new AbortController(),
          };
          listeners.add(listener);
          return {
            listAddresses: () => [transport.address],
            async close() {
              listeners.delete(listener);
              listener.controller.abort();
            },
          };
        },
      };
      return transport;
    },

    createPhoneTransport: (deviceName = 'iPhone') => ({
      role: 'phone',
      deviceName,
      findDesktops: async () =>
        [...listeners].map(({ deviceId, transport }) => ({
          id: deviceId,
          name: transport.deviceName,
          addresses: [transport.address],
        })),
      async sendMessage(address, text, signal) {
        if (signal.aborted) throw createUnreachableError();
        const deliver = deliveredText => deliverMessage(address, deliveredText);
        return rejectOnAbort(interceptor ? interceptor(text, deliver) : deliver(text), [signal]);
      },
    }),
  };
}
