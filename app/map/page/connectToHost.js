import { createBirpc } from 'birpc';
import { MAP_RPC_OPTIONS } from '../../src/components/map/mapProtocol.js';

function postToHost(text) {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

/** Serves `methods` to TrackMap, and returns the methods that it offers to the page. */
export const connectToHost = methods =>
  createBirpc(methods, {
    ...MAP_RPC_OPTIONS,
    post: postToHost,
    // react-native-webview dispatches on `window` on iOS and on `document` on Android. A capturing
    // listener on `window` receives both, once.
    on: handleMessage =>
      window.addEventListener('message', ({ data }) => handleMessage(data), { capture: true }),
  });
