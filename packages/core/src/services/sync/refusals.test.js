import { createRecord, getValue, writeFields } from '@lapwing/shared/records/fields.js';
import { MAX_MESSAGE_LENGTH } from '@lapwing/shared/sync/syncTransport.js';
import { buildTrackDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import { readLibrary } from '@lapwing/test/support/sync/readLibrary.js';
import {
  createDevices,
  createPairedDevices,
  pairDevices,
  recordMessages,
  syncPhone,
} from '@lapwing/test/support/sync/syncDevices.js';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { readDeviceId } from '../../repositories/localState.js';
import { requestSession } from './client/desktopRequests.js';
import { createNonce } from './protocol/messages.js';

beforeEach(() => void vi.useFakeTimers());

const changeFields = (text, fields) => JSON.stringify({ ...JSON.parse(text), ...fields });

async function sendToDesktop({ network, desktop }, text) {
  return JSON.parse(await network.deliverMessage(desktop.syncTransport.address, text));
}

/** A session with the phone's credentials, in which a test can send anything. */
async function openSession({ phone, desktop }, credentialOverrides) {
  const [phoneId, desktopId] = await Promise.all(
    [phone, desktop].map(({ database }) => readDeviceId(database)),
  );
  const sharedSecret = await phone.secureStore.getSecret(`sync.${desktopId}`);
  const target = { syncTransport: phone.syncTransport, address: desktop.syncTransport.address };
  return requestSession(target, { phoneId, desktopId, sharedSecret, ...credentialOverrides });
}

describe('the channel', () => {
  it('carries no readable name or activity', async () => {
    const { network, phone, desktop } = await createDevices();
    await saveActivity(phone.services, buildTrackDraft({ title: 'Secret loop' }));
    const exchanges = recordMessages(network);
    await pairDevices(phone, desktop);
    const traffic = JSON.stringify(exchanges);
    const decodedValues = traffic.match(/[\w+/]{40,}/g).map(value => Buffer.from(value, 'base64'));
    expect(traffic + decodedValues.join()).not.toMatch(/Secret loop|iPhone|measurement/);
    expect((await readLibrary(desktop)).activities).toHaveLength(1);
  });

  it('refuses a device that is not paired, and one that only knows the id of a phone', async () => {
    const devices = await createPairedDevices();
    await expect(openSession(devices, { phoneId: 'f'.repeat(32) })).rejects.toMatchObject({
      code: 'sync_not_paired',
    });

    const phoneSession = await openSession(devices);
    await phoneSession.readCursors();
    const forgedSession = await openSession(devices, { sharedSecret: createNonce() });
    await expect(forgedSession.readChanges({})).rejects.toMatchObject({
      code: 'sync_invalid_message',
    });
    await expect(phoneSession.readChanges({})).resolves.toMatchObject({ remainingCount: 0 });
  });

  it('refuses a replayed request, in its own session and in a replayed one', async () => {
    const devices = await createPairedDevices();
    const exchanges = recordMessages(devices.network);
    await syncPhone(devices.phone);
    const [openRequest, ...calls] = exchanges.map(({ request }) => request);
    const { sessionId } = (await sendToDesktop(devices, openRequest)).result;

    expect(calls).toHaveLength(3);
    for (const request of [...calls, ...calls.map(call => changeFields(call, { sessionId }))]) {
      expect(await sendToDesktop(devices, request)).toEqual({
        version: 2,
        errorCode: 'sync_invalid_message',
      });
    }
  });

  it('refuses a replayed response', async () => {
    const { network, phone } = await createPairedDevices();
    const exchanges = recordMessages(network);
    await syncPhone(phone);
    network.setInterceptor(async () => exchanges.shift().response);
    expect(await syncPhone(phone)).toMatchObject({
      state: 'error',
      errorCode: 'sync_invalid_message',
    });
  });

  it('refuses 8 MB from an unpaired device without parsing or decrypting it', async () => {
    const devices = await createPairedDevices();
    const exchanges = recordMessages(devices.network);
    await openSession(devices, { sharedSecret: createNonce() });
    const { sessionId } = JSON.parse(exchanges[0].response).result;
    const ciphertext = 'A'.repeat(MAX_MESSAGE_LENGTH - 200);
    const texts = [
      `[${'{},'.repeat(MAX_MESSAGE_LENGTH / 4)}{}]`,
      `{"version":2,"type":"ping","ciphertext":"","a":${'['.repeat(MAX_MESSAGE_LENGTH - 200)}`,
      JSON.stringify({ version: 2, type: 'call', sessionId, counter: 1, ciphertext }),
      JSON.stringify({ version: 2, type: 'finishPairing', nonce: sessionId, ciphertext }),
    ];
    const parseSpy = vi.spyOn(JSON, 'parse');
    for (const text of texts)
      expect(await sendToDesktop(devices, text)).toMatchObject({
        errorCode: 'sync_invalid_message',
      });
    expect(Math.max(...parseSpy.mock.calls.map(([text]) => text?.length ?? 0))).toBeLessThan(1000);
  });

  it('refuses malformed and oversized messages, and another protocol version, on both sides', async () => {
    const devices = await createPairedDevices();
    const ping = '{"version":2,"type":"ping"}';
    const invalidTexts = [
      '',
      'null',
      '[',
      '{"version":2}',
      '{"version":2,"type":"constructor"}',
      ping.padEnd(MAX_MESSAGE_LENGTH + 1),
    ];
    const cases = [
      ...invalidTexts.map(text => [text, 'sync_invalid_message']),
      [changeFields(ping, { version: 3 }), 'sync_app_outdated'],
      [changeFields(ping, { version: 1 }), 'sync_peer_outdated'],
    ];
    for (const [text, errorCode] of cases) {
      expect(await sendToDesktop(devices, text)).toMatchObject({ errorCode });
      devices.network.setInterceptor(async () => text);
      expect(await syncPhone(devices.phone)).toMatchObject({ state: 'error', errorCode });
    }
    devices.network.setInterceptor(null);
    expect((await syncPhone(devices.phone)).state).toBe('synced');
  });
});

describe('a batch from a paired device', () => {
  const withValues = (record, values) =>
    writeFields(record, values, { timeMs: 1, deviceId: 'phone' });
  const profile = withValues(createRecord('athlete'), {
    maxHr: 180,
    'import:a': { importedAtMs: 1, isUndone: false },
  });
  const withMeasurement = (source, fields) =>
    withValues(source, { measurement: { ...getValue(source, 'measurement'), ...fields } });

  async function prepareBatch() {
    const devices = await createPairedDevices();
    await saveActivity(devices.desktop.services, buildTrackDraft({ durationS: 10, distanceM: 30 }));
    const session = await openSession(devices);
    const [stored] = (await session.readChanges({})).recordsByTable.sources;
    const [track] = await session.readTracks({
      trackIds: [getValue(stored, 'measurement').trackId],
      startChunkIndex: 0,
      endChunkIndex: 1,
    });
    const source = withMeasurement({ ...stored, id: 'new' }, { trackId: 'new' });
    const library = await readLibrary(devices.desktop);
    async function expectRefusal(request) {
      expect((await request).trackRequest).toBeUndefined();
      expect(await readLibrary(devices.desktop)).toEqual(library);
      return request;
    }
    return { session, source, track: { ...track, id: 'new' }, expectRefusal };
  }

  it('stores no invalid record, and refuses an unknown table', async () => {
    const { session, source, expectRefusal } = await prepareBatch();
    const invalidSources = [
      withValues(source, { sport: { sport: 'quidditch' } }),
      withValues(source, { 'tag:a': {} }),
      withValues(source, { unknownField: 1 }),
      { ...source, fields: { constructor: [null, 1, 'phone', null] } },
      { ...source, fields: { title: ['A', 9e15, 'phone', null] } },
      { ...source, fields: { title: 'A' } },
      withMeasurement(source, { pointCount: 1e9 }),
      withMeasurement(source, { trackId: null }),
    ];
    const invalidBatches = [
      ...invalidSources.map(record => ({ sources: [record] })),
      { athlete_profiles: [withValues(profile, { maxHr: 1000 })] },
      { zone_sets: [withValues(createRecord('run:hr'), { bounds: 'none' })] },
    ];
    for (const recordsByTable of invalidBatches)
      await expectRefusal(session.mergeChanges({ recordsByTable }));
    await expect(
      session.mergeChanges({
        recordsByTable: { local_values: [{ key: 'entitlement', value: '{}' }] },
      }),
    ).rejects.toMatchObject({ code: 'invalid_record' });
  });

  it('changes nothing if a track does not match its activity', async () => {
    const { session, source, track, expectRefusal } = await prepareBatch();
    const [chunk] = track.chunks;
    for (const chunks of [
      [],
      [chunk, chunk],
      [chunk.slice(0, -1)],
      [chunk.replace('[11', '[999999999')],
      [`${chunk} `],
    ]) {
      await session.mergeChanges({ recordsByTable: { sources: [source] } });
      const { skippedItems } = await expectRefusal(session.mergeTracks([{ ...track, chunks }]));
      expect(skippedItems).toMatchObject([{ id: 'new', name: 'Morning run' }]);
    }
  });
});
