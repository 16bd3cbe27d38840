import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/content/Card.jsx';
import { CardHeading } from '../../components/content/CardHeading.jsx';
import { Footnote } from '../../components/content/Footnote.jsx';
import { Metric, MetricRow } from '../../components/content/Metric.jsx';
import { useFormatter } from '../../i18n/useFormatter.js';
import { createStyles } from '../../theme/createStyles.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { FindingsNotice } from '../NeedsAttention/FindingsNotice.jsx';
import { ImportCounts } from './ImportCounts.jsx';
import { getStatusCount, IMPORT_STATUSES, STATUS_TONES } from './importStatuses.js';
import { summarizeImport } from './summarizeImport.js';

const OUTCOME_ICONS = {
  finished: { icon: 'check-bold', iconColor: 'successText' },
  cancelled: { icon: 'stop', iconColor: 'warningText' },
  unchanged: { icon: 'check-all', iconColor: 'accentText' },
  failed: { icon: 'alert-circle', iconColor: 'dangerText' },
};

const ARCHIVE_COUNT_ICONS = {
  equipmentCount: 'shoe-sneaker',
  sampleCount: 'heart-pulse',
  routeCount: 'map-marker-path',
  ignoredCount: 'file-hidden',
};

function StatusProportionBar({ counts }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const getPartStyle = status => ({
    flexGrow: getStatusCount(counts, status),
    backgroundColor: colors[STATUS_TONES[status]],
  });
  return (
    <View testID="import-proportions" style={styles.bar}>
      {IMPORT_STATUSES.filter(status => getStatusCount(counts, status) > 0).map(status => (
        <View key={status} style={[styles.barPart, getPartStyle(status)]} />
      ))}
    </View>
  );
}

export function ImportSummaryCard({ result, countText }) {
  const { t } = useTranslation('import');
  const styles = useStyles();
  const { formatDate, formatNumber, formatQuantityParts } = useFormatter();
  const { outcome, months, sportCounts, distanceM } = summarizeImport(result);
  const [from, to] = months.map(month => formatDate(month, { style: 'monthYear' }));
  const period = to ? t('result.period', { from, to }) : from;
  const distance = formatQuantityParts('distance', distanceM);
  const restoredCount = result.files.filter(file => file.isRestored).length;
  return (
    <Card>
      <CardHeading
        {...OUTCOME_ICONS[outcome]}
        title={t(`result.outcomes.${outcome}`)}
        caption={period ? t('result.caption', { countText, period }) : countText}
      />
      {result.files.length > 0 && !result.isCancelled && <StatusProportionBar counts={result} />}
      <ImportCounts role="alert" testID="import-counts" counts={result} />
      {sportCounts.length > 0 && (
        <MetricRow style={styles.metrics}>
          {sportCounts.map(([sport, count]) => (
            <Metric key={sport} caption={t(`result.sports.${sport}`)} value={formatNumber(count)} />
          ))}
          <Metric caption={t('result.distance', { unit: distance.unit })} value={distance.value} />
        </MetricRow>
      )}
      <FindingsNotice files={result.files} />
      {restoredCount > 0 && (
        <Footnote icon="restore" message={t('result.restoredCount', { count: restoredCount })} />
      )}
      {Object.entries(ARCHIVE_COUNT_ICONS)
        .filter(([field]) => result[field] > 0)
        .map(([field, icon]) => (
          <Footnote
            key={field}
            icon={icon}
            message={t(`result.${field}`, { count: result[field] })}
          />
        ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  bar: { flexDirection: 'row', gap: 2 },
  barPart: { minWidth: 6, height: 10, borderRadius: radii.pill },
  metrics: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
