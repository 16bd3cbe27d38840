import { createZeroconfDouble } from '@lapwing/test/doubles/createZeroconfDouble.js';
import { describe, expect, it, vi } from 'vitest';
import { createSyncTransport } from './createSyncTransport.js';

async function findDesktops(startScan) {
  vi.useFakeTimers();
  const Zeroconf = createZeroconfDouble(startScan);
  const search = createSyncTransport(Zeroconf, { OS: 'ios' }).findDesktops();
  await Promise.allSettled([search, vi.runAllTimersAsync()]);
  expect(Zeroconf.activeCount).toBe(0);
  return search;
}

describe('createSyncTransport', () => {
  it('lists the resolved desktops and stops scanning', async () => {
    const stopScan = vi.fn();
    const desktops = await findDesktops((options, { addService, emitError }) => {
      expect(options).toEqual({ type: 'lapwing', protocol: 'tcp' });
      addService({ name: 'unresolved' });
      emitError({ code: 'TIMEOUT' });
      addService({
        name: 'lapwing-ab',
        port: 47816,
        ipv4: ['192.0.2.7'],
        txt: { id: 'ab', name: 'Study' },
      });
      return stopScan;
    });
    expect(desktops).toEqual([{ id: 'ab', name: 'Study', addresses: ['192.0.2.7:47816'] }]);
    expect(stopScan).toHaveBeenCalledOnce();
  });

  it('reports a refused Local Network permission', async () => {
    const search = findDesktops((_options, { emitError }) => void emitError({ code: -65570 }));
    await expect(search).rejects.toMatchObject({ code: 'sync_access_denied' });
  });

  it.each([
    [{ OS: 'android', constants: { Model: 'Pixel 9' } }, 'Pixel 9'],
    [{ OS: 'ios', isPad: false }, 'iPhone'],
  ])('names the device on %o', (Platform, expected) => {
    expect(createSyncTransport(null, Platform).deviceName).toBe(expected);
  });
});
