import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/content/Card.jsx';
import { Metric, MetricRow } from '../../components/content/Metric.jsx';
import { Text } from '../../components/content/Text.jsx';
import { TrackMap } from '../../components/map/TrackMap.jsx';
import { useFormatter } from '../../i18n/useFormatter.js';
import { DarkThemeProvider } from '../../theme/ThemeProvider.jsx';
import { radii, spacing } from '../../theme/tokens.js';

export function SegmentSummary({ segment }) {
  const { t } = useTranslation('segments');
  const { formatDuration, formatNumber, formatQuantityParts } = useFormatter();
  const { name, sport, points, lengthM, stravaId, effortCount, bestElapsedS } = segment;
  const lengthParts = formatQuantityParts('distance', lengthM, { sport });
  const track = useMemo(
    () => ({ lat: points.map(([lat]) => lat), lon: points.map(([, lon]) => lon) }),
    [points],
  );
  return (
    <DarkThemeProvider>
      <Card style={styles.card}>
        <TrackMap label={t('detail.map')} track={track} style={styles.map} />
        <View style={styles.content}>
          <Text variant="small" color="textSecondary">
            {[t(`sports.${sport}`), stravaId && t('detail.fromStrava')].filter(Boolean).join(' · ')}
          </Text>
          <Text role="heading" aria-level={2} variant="title">
            {name}
          </Text>
          <MetricRow style={styles.metrics}>
            <Metric variant="headline" caption={t('detail.length')} {...lengthParts} />
            <Metric
              variant="headline"
              caption={t('detail.topTime')}
              value={formatDuration(bestElapsedS)}
            />
            <Metric
              variant="headline"
              caption={t('detail.efforts')}
              value={formatNumber(effortCount)}
            />
          </MetricRow>
        </View>
      </Card>
    </DarkThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderRadius: radii.sheet, overflow: 'hidden' },
  map: { height: 220 },
  content: { gap: 2, padding: spacing.lg },
  metrics: { marginTop: spacing.sm },
});
