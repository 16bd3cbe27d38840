import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/content/Badge.jsx';
import { Text } from '../../components/content/Text.jsx';
import { useFormatter } from '../../i18n/useFormatter.js';

/** The end of an effort's row: its time, with the top badge or the gap to `bestElapsedS`. */
export function EffortTime({ effort: { elapsedS, rank }, bestElapsedS }) {
  const { t } = useTranslation('segments');
  const { formatDuration } = useFormatter();
  return (
    <View>
      <Text variant="subtitle" weight="extraBold" align="right" isTabular>
        {formatDuration(elapsedS)}
      </Text>
      {rank === 1 ? (
        <Badge tone="accent" icon="trophy" label={t('top')} style={styles.badge} />
      ) : (
        <Text variant="caption" color="textSecondary" align="right" isTabular>
          {`+${formatDuration(elapsedS - bestElapsedS)}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-end', paddingVertical: 1 } });
