import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** A `mapView` without a page. It draws nothing, and reports each track as drawn. */
export function FakeMapView({ ref, label, onMessage }) {
  useImperativeHandle(ref, () => ({
    postMessage(text) {
      if (JSON.parse(text).changes?.track) onMessage(JSON.stringify({ type: 'trackDrawn' }));
    },
  }));
  useEffect(() => void onMessage(JSON.stringify({ type: 'ready' })), [onMessage]);
  return <View aria-label={label} />;
}
