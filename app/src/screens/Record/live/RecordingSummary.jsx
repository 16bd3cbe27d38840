import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/content/Card.jsx';
import { Metric, MetricRow } from '../../../components/content/Metric.jsx';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { useFieldFormat } from './useFieldFormat.js';

export function RecordingSummary({ recording }) {
  const { t } = useTranslation('record');
  const { formatDuration } = useFormatter();
  const { formatField } = useFieldFormat(recording.sport);
  const { durationS, distanceM } = recording.totals;
  const fieldNames = recording.usesLocation || distanceM > 0 ? ['distance', 'avgSpeed'] : [];
  return (
    <Card>
      <MetricRow>
        <Metric caption={t('fields.time')} value={formatDuration(durationS)} isTabular />
        {fieldNames.map(name => (
          <Metric key={name} {...formatField(name, recording)} isTabular />
        ))}
      </MetricRow>
    </Card>
  );
}
