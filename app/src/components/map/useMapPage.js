import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';

/** The host's side of one load of the map page. It sends only what has changed. */
function createPageConnection(postMessage) {
  let sentState = {};
  let sentLiveTrack = null;

  function sendState(state) {
    const changes = Object.entries(state).filter(([key, value]) => sentState[key] !== value);
    if (changes.length > 0) postMessage({ type: 'update', changes: Object.fromEntries(changes) });
    // The live track is drawn once, so it is sent again when its colours or markers change.
    if (state.theme !== sentState.theme || state.distanceUnitM !== sentState.distanceUnitM) {
      sentLiveTrack = null;
    }
    sentState = state;
  }

  function sendLivePoints(points, pointCount) {
    if (sentLiveTrack?.points !== points) {
      postMessage({ type: 'resetLiveTrack' });
      sentLiveTrack = { points, pointCount: 0 };
    }
    if (!points || pointCount <= sentLiveTrack.pointCount) return;
    const newPoints = points.slice(sentLiveTrack.pointCount, pointCount);
    postMessage({ type: 'appendLivePoints', points: newPoints });
    sentLiveTrack.pointCount = pointCount;
  }

  return { sendState, sendLivePoints };
}

async function answerRequest(methods, { id, method, params }) {
  try {
    return { type: 'response', id, result: await methods[method](params) };
  } catch (error) {
    return { type: 'response', id, errorMessage: `${method} failed: ${error.message}` };
  }
}

/**
 * Synchronizes the map page with `state` and `livePoints`, answers its requests from `methods`, and
 * passes its events to `listeners`. Returns the `ref` and `onMessage` props of a `mapView`.
 */
export function useMapPage({ state, livePoints, livePointCount, methods, listeners }) {
  const viewRef = useRef(null);
  const handlersRef = useRef(null);
  const [connection, setConnection] = useState(null);

  useLayoutEffect(() => {
    handlersRef.current = { methods, listeners };
  });

  useEffect(() => {
    connection?.sendState(state);
    connection?.sendLivePoints(livePoints, livePointCount);
  });

  const handleMessage = useCallback(text => {
    const postMessage = message => viewRef.current?.postMessage(JSON.stringify(message));
    const message = JSON.parse(text);
    const handlers = handlersRef.current;
    if (message.type === 'ready') setConnection(createPageConnection(postMessage));
    else if (message.type === 'request') answerRequest(handlers.methods, message).then(postMessage);
    else handlers.listeners[message.type](message);
  }, []);

  return { ref: viewRef, onMessage: handleMessage };
}
