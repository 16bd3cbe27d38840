const pendingRequests = new Map();
let requestCount = 0;

export function sendToHost(message) {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

/** Calls one of the methods that TrackMap offers to the page. */
export function callHost(method, params) {
  const id = ++requestCount;
  sendToHost({ type: 'request', id, method, params });
  return new Promise((resolve, reject) => pendingRequests.set(id, { resolve, reject }));
}

function settleRequest({ id, result, errorMessage }) {
  const request = pendingRequests.get(id);
  pendingRequests.delete(id);
  // After a reload, responses to the previous page's requests may still arrive.
  if (errorMessage) request?.reject(new Error(errorMessage));
  else request?.resolve(result);
}

/** Passes each message to `handlers[message.type]` and tells the host that it may start sending. */
export function connectToHost(handlers) {
  const handleMessage = event => {
    const message = JSON.parse(event.data);
    if (message.type === 'response') settleRequest(message);
    else handlers[message.type](message);
  };
  // react-native-webview dispatches on `window` on iOS and on `document` on Android. A capturing
  // listener on `window` receives both, once.
  window.addEventListener('message', handleMessage, { capture: true });
  sendToHost({ type: 'ready' });
}
