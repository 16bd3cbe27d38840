import { useReducer } from 'react';

// WebView opens any URL outside this list in the system browser instead of asking the handler below.
const ALL_ORIGINS = ['*'];
const isOwnPage = request => request.url === 'about:blank';

/** The `mapView` adapter: shows the map page `html`. Its ref has `postMessage(text)`. */
export function createMapView(WebView, html) {
  const source = { html };
  return function MapView({ ref, label, isInteractive, style, onMessage }) {
    // The system kills the page's process under memory pressure, which leaves a blank view.
    const [mountCount, remountPage] = useReducer(count => count + 1, 0);
    return (
      <WebView
        key={mountCount}
        ref={ref}
        source={source}
        accessibilityLabel={label}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={isOwnPage}
        onMessage={event => onMessage(event.nativeEvent.data)}
        onContentProcessDidTerminate={remountPage}
        onRenderProcessGone={remountPage}
        nestedScrollEnabled={isInteractive}
        scrollEnabled={false}
        automaticallyAdjustContentInsets={false}
        setBuiltInZoomControls={false}
        textZoom={100}
        style={style}
      />
    );
  };
}
