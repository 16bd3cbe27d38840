import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { Metric, MetricRow } from '../../../components/content/Metric.jsx';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { useFieldFormat } from './liveFields.js';

/** The time of a recording or leg, and up to two of its measured totals. */
export function RecordingSummary({ recording, hasDistance = true }) {
  const { t } = useTranslation('record');
  const { formatDuration } = useFormatter();
  const { formatField } = useFieldFormat(recording.sport);
  const { durationS, distanceM, avgHr } = recording.totals;
  const fieldNames = compact([
    hasDistance && distanceM && 'distance',
    distanceM && 'avgSpeed',
    avgHr && 'avgHeartRate',
  ]);
  return (
    <MetricRow>
      <Metric caption={t('fields.time')} value={formatDuration(durationS)} isTabular />
      {fieldNames.slice(0, 2).map(name => (
        <Metric key={name} {...formatField(name, recording)} isTabular />
      ))}
    </MetricRow>
  );
}
