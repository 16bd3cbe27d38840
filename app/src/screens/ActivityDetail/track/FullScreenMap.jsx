import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { listTooltipItems } from '../../../components/activity/buildChartModel.js';
import { ChartTooltip } from '../../../components/chart/ChartTooltip.jsx';
import { BackButton } from '../../../components/layout/BackButton.jsx';
import { Overlay } from '../../../components/overlay/Overlay.jsx';
import { createStyles } from '../../../theme/createStyles.js';
import { ActivityMap } from './ActivityMap.jsx';
import { useCursor, useTrack } from './trackModel.js';

const PADDING = { top: 64, right: 28, bottom: 64, left: 28 };

function CursorValues() {
  const items = listTooltipItems(useTrack(), useCursor());
  return items.length > 0 && <ChartTooltip items={items} />;
}

export function FullScreenMap({ onClose }) {
  const { t } = useTranslation('detail');
  const styles = useStyles();
  const { bottom: paddingBottom } = useSafeAreaInsets();
  const label = t('map.fullScreenLabel');
  const navigation = useNavigation();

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
          <CursorValues />
        </View>
        <ActivityMap
          isInteractive
          hasZoomButtons
          hasLegend
          label={label}
          padding={PADDING}
          onStreetMapsPress={openStreetMaps}
          style={styles.map}
        />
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
