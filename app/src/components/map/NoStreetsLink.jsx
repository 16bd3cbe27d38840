import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../controls/Chip.jsx';

export function NoStreetsLink({ onPress }) {
  const { t } = useTranslation('detail');
  return (
    <Chip
      icon="map-outline"
      trailingIcon="chevron-right"
      label={t('streetMaps.noStreets')}
      aria-label={t('streetMaps.noStreetsAction')}
      onPress={onPress}
      style={styles.link}
    />
  );
}

// Below the row of buttons that a screen lays over the map.
const styles = StyleSheet.create({ link: { position: 'absolute', top: 56, left: 14 } });
