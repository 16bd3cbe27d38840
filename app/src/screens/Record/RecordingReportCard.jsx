import { classifyAccuracy } from '@lapwing/shared/recording/gps/gpsQuality.js';
import { MIN_KEPT_TIME_S } from '@lapwing/shared/sources/repairs.js';
import { useNavigation } from '@react-navigation/native';
import { sum } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { useFormatter } from '../../i18n/useFormatter.js';
import { GpsBadge } from './GpsBadge.jsx';

function PeriodsRow({ title, periods: { count, durationS } }) {
  const { t } = useTranslation('record');
  const duration = useFormatter().formatShortDuration(durationS);
  return <ListRow title={title} value={t('report.periods', { count, duration })} />;
}

function GpsRows({ report: { usedFixCount, meanAccuracyM, rejectedFixCounts, gaps } }) {
  const { t } = useTranslation('record');
  const { formatNumber, formatQuantity } = useFormatter();
  const rejections = Object.entries(rejectedFixCounts).filter(([, count]) => count > 0);
  const rejectedCount = sum(Object.values(rejectedFixCounts));
  const accuracy = formatQuantity('elevation', meanAccuracyM);
  return (
    <>
      <ListRow
        title={t('report.gpsQuality')}
        caption={usedFixCount > 0 ? t('report.meanAccuracy', { accuracy }) : t('report.noFixes')}
        trailing={<GpsBadge quality={classifyAccuracy(meanAccuracyM)} />}
      />
      <PeriodsRow title={t('report.gaps')} periods={gaps} />
      <ListRow
        title={t('report.rejectedFixes')}
        caption={rejections
          .map(([reason, count]) => t(`report.rejections.${reason}`, { count }))
          .join(', ')}
        value={t('report.rejectedCount', {
          count: rejectedCount,
          total: formatNumber(usedFixCount + rejectedCount),
        })}
      />
    </>
  );
}

/** How well the phone recorded `activity`, and the way to trim it. Null for other sources. */
export function RecordingReportCard({ activity }) {
  const { t } = useTranslation('record');
  const navigation = useNavigation();
  const { id: activityId, recordingReport: report, isIndoor, elapsedS } = activity;
  if (!report) return null;
  return (
    <>
      <SectionLabel title={t('report.title')} />
      <ListCard>
        {(!isIndoor || report.usedFixCount > 0) && <GpsRows report={report} />}
        <PeriodsRow title={t('report.interruptions')} periods={report.interruptions} />
        {elapsedS > MIN_KEPT_TIME_S && (
          <ListRow
            icon="content-cut"
            iconColor="accentText"
            title={t('report.trim')}
            onPress={() => navigation.navigate('Repair', { activityId })}
          />
        )}
      </ListCard>
    </>
  );
}
