import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles.js';
import { BackButton } from '../layout/BackButton.jsx';
import { Overlay } from '../overlay/Overlay.jsx';

const PADDING = { top: 64, right: 28, bottom: 64, left: 28 };

/** A full-screen map. `renderMap` takes props of TrackMap, and `header` stands beside Close. */
export function MapOverlay({ header, renderMap, onClose }) {
  const { t } = useTranslation('detail');
  const styles = useStyles();
  const navigation = useNavigation();
  const { bottom: paddingBottom } = useSafeAreaInsets();
  const label = t('map.fullScreenLabel');

  function openStreetMaps() {
    onClose();
    navigation.navigate('StreetMaps');
  }

  return (
    <Overlay isVisible label={label} onClose={onClose} style={[styles.overlay, { paddingBottom }]}>
      <View style={styles.map}>
        {/* First, so that the initial focus is on Close: the map's frame would swallow Escape. */}
        <View style={styles.header}>
          <BackButton isClose onPress={onClose} />
          {header}
        </View>
        {renderMap({
          label,
          isInteractive: true,
          hasZoomButtons: true,
          padding: PADDING,
          onStreetMapsPress: openStreetMaps,
          style: styles.map,
        })}
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  overlay: { backgroundColor: colors.mapLand },
  map: { flex: 1 },
  header: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
}));
