import { createSyncTransport as createPhoneTransport } from '@lapwing/app/src/native/network/createSyncTransport.js';
import { createSyncTransport as createDesktopTransport } from '@lapwing/desktop/sync/createSyncTransport.js';
import { MAX_MESSAGE_LENGTH, SYNC_PATH } from '@lapwing/shared/sync/syncTransport.js';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { describeContract } from '../../contracts/describeContract.js';
import { syncTransportContract } from '../../contracts/syncTransportContract.js';
import { createFakeSyncNetwork } from '../../fakes/createFakeSyncNetwork.js';

const createLoopbackTransport = (port = 0) => createDesktopTransport({ host: '127.0.0.1', port });

describeContract('the HTTP transports', syncTransportContract, () => ({
  desktopTransport: createLoopbackTransport(),
  phoneTransport: createPhoneTransport(null, { OS: 'ios' }),
}));

describeContract('the fake transports', syncTransportContract, () => {
  const network = createFakeSyncNetwork();
  return {
    desktopTransport: network.createDesktopTransport(),
    phoneTransport: network.createPhoneTransport(),
  };
});

describe("the desktop's sync port", () => {
  async function startListening(port) {
    const handleMessage = vi.fn(async () => '{}');
    const listener = await createLoopbackTransport(port).listen({
      deviceId: 'desktop',
      handleMessage,
    });
    onTestFinished(listener.close);
    const url = new URL(`http://${listener.listAddresses()[0]}${SYNC_PATH}`);
    const postBody = (body, headers) =>
      fetch(url, {
        method: 'POST',
        body,
        headers: { 'Content-Type': 'application/json', ...headers },
      });
    return { url, handleMessage, postBody };
  }

  it.each([
    ['a foreign Origin', '{}', { Origin: 'https://example.com' }, 403],
    ['an opaque Origin', '{}', { Origin: 'null' }, 403],
    ['an oversized body', ' '.repeat(MAX_MESSAGE_LENGTH + 1), {}, 413],
    ['a compressed body', '{}', { 'Content-Encoding': 'gzip' }, 415],
  ])('refuses %s unread', async (_title, body, headers, expectedStatus) => {
    const { handleMessage, postBody } = await startListening();
    expect((await postBody(body, headers)).status).toBe(expectedStatus);
    expect(handleMessage).not.toHaveBeenCalled();
  });

  it('takes a free port if its own is in use', async () => {
    const first = await startListening();
    const second = await startListening(Number(first.url.port));
    await second.postBody('{}');
    expect(second.handleMessage).toHaveBeenCalledWith('{}');
  });
});
