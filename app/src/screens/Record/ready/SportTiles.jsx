import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSportOptions } from '../../../components/activity/SportIcon.jsx';
import { OptionTile } from '../../../components/controls/OptionTile.jsx';
import { OptionSheet } from '../../../components/overlay/OptionSheet.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { spacing } from '../../../theme/tokens.js';

const TILE_COUNT = 4;

export function SportTiles({ sport, onChange }) {
  const { t } = useTranslation('record');
  const sheet = useOverlay();
  const options = useSportOptions();
  const selectedIndex = options.findIndex(({ value }) => value === sport);
  const lastOption = options[Math.max(selectedIndex, TILE_COUNT - 1)];
  return (
    <View role="radiogroup" aria-label={t('sport')} style={styles.row}>
      {[...options.slice(0, TILE_COUNT - 1), lastOption].map(({ value, ...tileProps }) => (
        <OptionTile
          key={value}
          {...tileProps}
          isSelected={value === sport}
          onPress={() => onChange(value)}
          style={styles.tile}
        />
      ))}
      <OptionTile
        role="button"
        icon="dots-horizontal"
        iconColor="textSecondary"
        label={t('ready.moreSports')}
        onPress={sheet.open}
        style={styles.tile}
      />
      <OptionSheet
        isVisible={sheet.isVisible}
        title={t('sport')}
        options={options}
        value={sport}
        onSelect={onChange}
        onClose={sheet.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1 },
});
