import mapPage from '@lapwing/app/map/build/mapPage.json';
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';

// A frame whose colour scheme differs from its page's is opaque white until the map is drawn.
const FRAME_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
  colorScheme: 'light',
};

/** The `mapView` adapter for browsers: shows the map page. Its ref has `postMessage(text)`. */
export function IframeMapView({ ref, label, style, onMessage }) {
  const frameRef = useRef(null);

  // The sandbox gives the page an opaque origin, which no target origin but '*' matches.
  useImperativeHandle(
    ref,
    () => ({ postMessage: text => frameRef.current.contentWindow.postMessage(text, '*') }),
    [],
  );

  useLayoutEffect(() => {
    const handleMessage = event => {
      if (event.source === frameRef.current.contentWindow) onMessage(event.data);
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title={label}
      sandbox="allow-scripts"
      srcDoc={mapPage.html}
      style={{ ...FRAME_STYLE, ...style }}
    />
  );
}
