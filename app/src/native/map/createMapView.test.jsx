import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle, useState } from 'react';
import { Text, View } from 'react-native';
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

async function renderLiveMap() {
  const messages = [];
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: text => messages.push(JSON.parse(text)) }));
    return <View {...props} />;
  }
  const platformAdapters = { mapView: createMapView(WebView, '<html>') };
  await renderScreen(LiveMap, { dependencies: await createTestDependencies({ platformAdapters }) });
  return messages;
}

const getWebViewProps = () => screen.getByLabelText('Map').props;
const sendFromPage = message =>
  act(async () => getWebViewProps().onMessage({ nativeEvent: { data: JSON.stringify(message) } }));

describe('createMapView', () => {
  it('sends nothing before the page is ready, then only new points, and all after a crash', async () => {
    const messages = await renderLiveMap();
    expect(messages).toEqual([]);
    await sendFromPage({ type: 'ready' });
    expect(messages.splice(0).at(-1).points).toHaveLength(2);

    fireEvent.press(screen.getByText('Append'));
    expect(messages.splice(0)).toEqual([{ type: 'appendLivePoints', points: [LIVE_POINTS[2]] }]);

    act(() => getWebViewProps().onRenderProcessGone());
    await sendFromPage({ type: 'ready' });
    expect(messages.map(({ type }) => type)).toEqual([
      'update',
      'resetLiveTrack',
      'appendLivePoints',
    ]);
    expect(messages[2].points).toEqual(LIVE_POINTS);
  });

  it('lets the page navigate nowhere', async () => {
    await renderLiveMap();
    const isAllowed = url => getWebViewProps().onShouldStartLoadWithRequest({ url });
    expect(['about:blank', 'https://example.invalid/'].map(isAllowed)).toEqual([true, false]);
  });
});
