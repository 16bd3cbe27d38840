import { createBirpc } from 'birpc';
import { isEmptyObject } from 'es-toolkit/predicate';
import { pickBy } from 'es-toolkit/object';
import { useEffect, useLayoutEffect, useState } from 'react';
import { MAP_RPC_OPTIONS } from './mapProtocol.js';

/** The host's side of one load of the map page. It sends only what has changed. */
function createPageSession(page) {
  let sentState = {};
  let sentLiveTrack = null;

  function sendState(state) {
    const changes = pickBy(state, (value, key) => sentState[key] !== value);
    if (!isEmptyObject(changes)) page.updateState(changes);
    // The live track is drawn once, so it is sent again when its colours or markers change.
    if (state.theme !== sentState.theme || state.distanceUnitM !== sentState.distanceUnitM) {
      sentLiveTrack = null;
    }
    sentState = state;
  }

  function sendLivePoints(points, pointCount) {
    if (sentLiveTrack?.points !== points) {
      page.resetLiveTrack();
      sentLiveTrack = { points, pointCount: 0 };
    }
    if (!points || pointCount <= sentLiveTrack.pointCount) return;
    page.appendLivePoints(points.slice(sentLiveTrack.pointCount, pointCount));
    sentLiveTrack.pointCount = pointCount;
  }

  return { sendState, sendLivePoints };
}

function createChannel(onSessionStart) {
  let view = null;
  const viewProps = { ref: instance => void (view = instance) };
  const page = createBirpc(
    { onReady: () => onSessionStart(createPageSession(page)) },
    {
      ...MAP_RPC_OPTIONS,
      post: text => view?.postMessage(text),
      on: handleMessage => void (viewProps.onMessage = handleMessage),
    },
  );
  return { page, viewProps };
}

/**
 * Synchronizes the map page with `state` and `livePoints`, and serves `methods` to it. Returns the
 * methods of the `page`, and the `viewProps` that connect a `mapView`.
 */
export function useMapPage({ state, livePoints, livePointCount, methods }) {
  const [session, setSession] = useState(null);
  const [channel] = useState(() => createChannel(setSession));

  useLayoutEffect(() => {
    Object.assign(channel.page.$functions, methods);
  });

  useEffect(() => {
    session?.sendState(state);
    session?.sendLivePoints(livePoints, livePointCount);
  });

  return channel;
}
