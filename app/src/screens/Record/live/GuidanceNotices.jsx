import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/status/Notice.jsx';
import { useNeedsScreenOn } from '../useNeedsScreenOn.js';

/** In words, what guidance has spoken and still holds, and what it needs. */
export function GuidanceNotices({ recording }) {
  const { t } = useTranslation('record');
  const { alerts, workout } = recording.guidance;
  return (
    <>
      {useNeedsScreenOn(recording) && <Notice tone="neutral" message={t('live.screenOn')} />}
      {workout?.step === null && (
        <Notice tone="success" message={t('workouts:live.completeNotice')} />
      )}
      {alerts.map(({ metric, direction }) => (
        <Notice
          key={metric}
          tone="warning"
          message={t(`limits.exceeded.${direction}`, { context: metric })}
        />
      ))}
    </>
  );
}
