import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton.jsx';
import { ActivityMap } from './ActivityMap.jsx';
import { useTrack } from './trackModel.js';

// Keeps the track clear of the buttons and the legend.
const PADDING = { top: 40, right: 48, bottom: 58, left: 48 };

/** A fixed map, so that dragging it scrolls the screen. A tap on the track opens it there. */
export function SummaryMap({ onExpand, onTrackDrawn }) {
  const { cursor, format } = useTrack();
  const handleTrackPress = index => {
    cursor.setValue(index);
    onExpand();
  };
  return (
    <ActivityMap
      hasLegend
      hasCursor={false}
      label={format.t('map.summaryLabel')}
      padding={PADDING}
      onTrackPress={handleTrackPress}
      onTrackDrawn={onTrackDrawn}
      style={styles.map}
    >
      <IconButton
        icon="arrow-expand"
        label={format.t('map.expand')}
        onPress={onExpand}
        style={styles.expandButton}
      />
    </ActivityMap>
  );
}

const styles = StyleSheet.create({
  map: { height: 300 },
  expandButton: { position: 'absolute', top: 10, right: 10 },
});
