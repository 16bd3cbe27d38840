import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens.js';
import { IconButton } from '../controls/IconButton.jsx';
import { useOverlay } from '../overlay/useOverlay.js';
import { MapOverlay } from './MapOverlay.jsx';
import { TrackMap } from './TrackMap.jsx';

/** A fixed TrackMap with a button that opens it full screen, under `overlayHeader`. */
export function ExpandableMap({ isDisabled, overlayHeader, children, ...mapProps }) {
  const { t } = useTranslation('detail');
  const overlay = useOverlay();
  return (
    <TrackMap {...mapProps}>
      <IconButton
        icon="arrow-expand"
        label={t('map.expand')}
        isDisabled={isDisabled}
        onPress={overlay.open}
        style={styles.button}
      />
      {children}
      {overlay.isVisible && (
        <MapOverlay
          header={overlayHeader}
          renderMap={overlayProps => <TrackMap {...mapProps} {...overlayProps} />}
          onClose={overlay.close}
        />
      )}
    </TrackMap>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
