import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/content/Card.jsx';
import { Metric } from '../../../components/content/Metric.jsx';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { spacing } from '../../../theme/tokens.js';
import { RouteProfile } from '../RouteProfile.jsx';

/** What is left of the route, for the route guide's snapshot `guidance`. */
export function RemainingCard({ guidance: { geometry, lengthM, progressM, remainingAscentM } }) {
  const { t } = useTranslation('routes');
  const { formatQuantityParts } = useFormatter();
  const { elevationsM } = geometry;
  const distance = formatQuantityParts('distance', lengthM - progressM);
  const ascent = formatQuantityParts('elevation', remainingAscentM);
  const renderMetric = (caption, parts) => (
    <Metric caption={caption} {...parts} variant="headline" isTabular style={styles.metric} />
  );
  return (
    <Card style={styles.card}>
      <View style={styles.metrics}>
        {renderMetric(t('live.distanceLeft'), distance)}
        {elevationsM && renderMetric(t('live.ascentLeft'), ascent)}
      </View>
      {elevationsM && (
        <RouteProfile elevationsM={elevationsM} doneFraction={progressM / lengthM} height={52} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.md },
  metrics: { flexDirection: 'row' },
  metric: { flex: 1 },
});
