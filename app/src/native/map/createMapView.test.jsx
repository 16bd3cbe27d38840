import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createBirpc } from 'birpc';
import { useImperativeHandle, useState } from 'react';
import { Text, View } from 'react-native';
import { MAP_RPC_OPTIONS } from '../../components/map/mapProtocol.js';
import { TrackMap } from '../../components/map/TrackMap.jsx';
import { createMapView } from './createMapView.jsx';

const LIVE_POINTS = [1, 2, 3].map(lat => ({ lat, lon: 5, distM: 0 }));

function LiveMap() {
  const [pointCount, setPointCount] = useState(2);
  return (
    <TrackMap label="Map" livePoints={LIVE_POINTS} livePointCount={pointCount}>
      <Text onPress={() => setPointCount(3)}>Append</Text>
    </TrackMap>
  );
}

const getWebViewProps = () => screen.getByLabelText('Map').props;

/** Resolves the `calls` that the page receives, and `loadPage`, which reports it as ready. */
async function renderLiveMap() {
  const calls = [];
  const webView = {};
  const host = createBirpc(
    {},
    {
      ...MAP_RPC_OPTIONS,
      resolver: methodName => argument => void calls.push([methodName, argument]),
      post: data => void getWebViewProps().onMessage({ nativeEvent: { data } }),
      on: listener => void (webView.postMessage = listener),
    },
  );
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => webView);
    return <View {...props} />;
  }
  const platformAdapters = { mapView: createMapView(WebView, '<html>') };
  await renderScreen(LiveMap, { dependencies: await createTestDependencies({ platformAdapters }) });
  return { calls, loadPage: () => act(() => host.onReady()) };
}

describe('createMapView', () => {
  it('sends nothing before the page is ready, then only new points, and all after a crash', async () => {
    const { calls, loadPage } = await renderLiveMap();
    expect(calls).toEqual([]);
    await loadPage();
    expect(calls.splice(0).at(-1)).toEqual(['appendLivePoints', LIVE_POINTS.slice(0, 2)]);

    await act(async () => fireEvent.press(screen.getByText('Append')));
    expect(calls.splice(0)).toEqual([['appendLivePoints', [LIVE_POINTS[2]]]]);

    act(() => getWebViewProps().onRenderProcessGone());
    await loadPage();
    expect(calls).toEqual([
      ['updateState', expect.objectContaining({ distanceUnitM: 1000 })],
      ['resetLiveTrack', undefined],
      ['appendLivePoints', LIVE_POINTS],
    ]);
  });

  it('lets the page navigate nowhere', async () => {
    await renderLiveMap();
    const isAllowed = url => getWebViewProps().onShouldStartLoadWithRequest({ url });
    expect(['about:blank', 'https://example.invalid/'].map(isAllowed)).toEqual([true, false]);
  });
});
