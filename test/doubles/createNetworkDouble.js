const sendRequest = fetch;
const NodeAbortController = AbortController;

/**
 * A phone's network: the native halves of NetInfo and Zeroconf, and a `fetch` that reaches only the
 * desktop of `joinWifi`.
 */
export function createNetworkDouble(emitEvent) {
  let desktop = null;
  const getState = () => ({ type: desktop ? 'wifi' : 'none', isConnected: desktop !== null });

  function scan(scanId, type, protocol) {
    if (!desktop || `_${type}._${protocol}` !== '_lapwing._tcp') return;
    const { id, name, address } = desktop;
    const [host, port] = address.split(':');
    const details = { port: Number(port), addresses: ['fe80::1', host], txt: { id, name } };
    emitEvent('RNZeroconfFound', { scanId, name });
    emitEvent('RNZeroconfResolved', { scanId, name, ...details });
  }

  return {
    RNCNetInfo: { configure() {}, getCurrentState: async () => getState() },
    RNZeroconf: { scan, stop() {} },

    async fetch(url, { method, headers, body, signal }) {
      if (new URL(url).host !== desktop?.address) throw new TypeError('Network request failed');
      // Node's fetch accepts only Node's own signals.
      const controller = new NodeAbortController();
      signal?.addEventListener('abort', () => controller.abort());
      if (signal?.aborted) controller.abort();
      return sendRequest(url, { method, headers, body, signal: controller.signal });
    },

    /** `advertisedDesktop` is `{id, name, address}`. */
    joinWifi(advertisedDesktop) {
      desktop = advertisedDesktop;
      emitEvent('netInfo.networkStatusDidChange', getState());
    },
  };
}
