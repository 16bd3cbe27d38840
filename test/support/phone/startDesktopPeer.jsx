import { fork } from 'node:child_process';
import { once } from 'node:events';

let peerProcess;

afterEach(() => void peerProcess?.kill());

/** Resolves `{id, name, address, code, callService}` of a desktop that stops when the test ends. */
export async function startDesktopPeer() {
  peerProcess = fork(require.resolve('./runDesktopPeer.js'));
  const readResult = async () => (await once(peerProcess, 'message'))[0].result;
  return {
    ...(await readResult()),
    callService(path, ...args) {
      peerProcess.send([...path.split('.'), ...args]);
      return readResult();
    },
  };
}
