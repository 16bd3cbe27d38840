import { View } from 'react-native';

/** A `mapView` whose page never loads. */
export const FakeMapView = ({ label }) => <View aria-label={label} />;
