import { execFile, spawnSync } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';

// New network, mount and process namespaces: nothing inside reaches a real network, and every
// process inside ends with the script.
const UNSHARE_ARGUMENTS = [
  '--map-root-user',
  '--net',
  '--mount',
  '--pid',
  '--kill-child',
  'sh',
  '-ec',
];

const SETUP_SCRIPT = `
  mount -t tmpfs none /run
  ip netns add phone
  ip link add desktop0 type veth peer name phone0 netns phone
  ip address add 192.0.2.1/24 dev desktop0
  ip link set desktop0 up
  ip route add default dev desktop0
  ip -netns phone address add 192.0.2.2/24 dev phone0
  ip -netns phone link set phone0 up
  ip -netns phone route add default dev phone0`;

const DISCOVERY_SCRIPT = `${SETUP_SCRIPT}
  "$NODE" "$PEER_SCRIPT" desktop &
  ip netns exec phone "$NODE" "$PEER_SCRIPT" phone`;

it('finds and reaches the desktop from another network namespace', async ({ skip, signal }) => {
  const { status } = spawnSync('unshare', [...UNSHARE_ARGUMENTS, SETUP_SCRIPT]);
  skip(status !== 0, 'Network namespaces cannot be created here');

  const env = {
    ...process.env,
    NODE: process.execPath,
    PEER_SCRIPT: `${import.meta.dirname}/../../support/sync/runBonjourPeer.js`,
  };
  const { stdout } = await promisify(execFile)(
    'unshare',
    [...UNSHARE_ARGUMENTS, DISCOVERY_SCRIPT],
    { env, signal, killSignal: 'SIGKILL' },
  );
  expect(JSON.parse(stdout)).toEqual({
    desktops: [{ id: 'desktop-id', name: 'Study', addresses: ['192.0.2.1:47816'] }],
    answer: 'answer to request',
  });
});
