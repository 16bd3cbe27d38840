import { sum } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { Metric, MetricRow } from '../../components/content/Metric.jsx';
import { useFormatter } from '../../i18n/useFormatter.js';

/** `countsByTable` holds a number of records for each table name. */
export function RecordCounts({ countsByTable: { activities = 0, equipment = 0, ...otherCounts } }) {
  const { t } = useTranslation('backup');
  const { formatNumber } = useFormatter();
  const other = sum(Object.values(otherCounts));
  return (
    <MetricRow>
      {Object.entries({ activities, equipment, other }).map(([name, count]) => (
        <Metric
          key={name}
          testID={`backup-${name}`}
          variant="title"
          caption={t(`counts.${name}`)}
          value={formatNumber(count)}
        />
      ))}
    </MetricRow>
  );
}
