import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton.jsx';
import { ActivityMap } from './ActivityMap.jsx';
import { useTrack } from './trackModel.js';

// Keeps the track clear of the buttons and the legend.
const PADDING = { top: 28, right: 62, bottom: 58, left: 62 };

/**
 * Unless `isInteractive`, the map is fixed, so that dragging it scrolls the screen, and a tap on the
 * track opens it there.
 */
export function SummaryMap({ height, isInteractive = false, onExpand, onTrackDrawn }) {
  const { format } = useTrack();
  return (
    <ActivityMap
      hasLegend
      isInteractive={isInteractive}
      hasZoomButtons={isInteractive}
      hasCursor={isInteractive}
      label={format.t('map.summaryLabel')}
      padding={PADDING}
      onTrackPress={isInteractive ? undefined : onExpand}
      onTrackDrawn={onTrackDrawn}
      style={{ height }}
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
  expandButton: { position: 'absolute', top: 10, right: 10 },
});
