async function runWhileListening({ desktopTransport, phoneTransport }, handleMessage, operation) {
  const listener = await desktopTransport.listen({ deviceId: 'desktop', handleMessage });
  const [address] = listener.listAddresses();
  const sendMessage = (text, signal = new AbortController().signal) =>
    phoneTransport.sendMessage(address, text, signal);
  try {
    await operation(sendMessage);
  } finally {
    await listener.close();
  }
  return sendMessage;
}

const UNREACHABLE_ERROR = { code: 'sync_unreachable' };

/** The subject is `{desktopTransport, phoneTransport}` on one network. */
export const syncTransportContract = {
  'delivers a large message and its answer': (subject, expect) =>
    runWhileListening(
      subject,
      async text => text.toUpperCase(),
      async sendMessage =>
        expect((await sendMessage('a'.repeat(3e6))) === 'A'.repeat(3e6)).toBe(true),
    ),

  'rejects a request that is aborted while it waits'(subject, expect) {
    const controller = new AbortController();
    return runWhileListening(
      subject,
      () => new Promise(() => queueMicrotask(() => controller.abort())),
      sendMessage =>
        expect(sendMessage('{}', controller.signal)).rejects.toMatchObject(UNREACHABLE_ERROR),
    );
  },

  async 'rejects once the desktop has stopped listening'(subject, expect) {
    const sendMessage = await runWhileListening(
      subject,
      async text => text,
      send => send('{}'),
    );
    await expect(sendMessage('{}')).rejects.toMatchObject(UNREACHABLE_ERROR);
  },
};
