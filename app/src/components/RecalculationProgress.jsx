import { useTranslation } from 'react-i18next';
import { JobProgress } from './JobProgress.jsx';

/** Shown while zone times and training load catch up with a change of profile or zones. */
export function RecalculationProgress() {
  const { t } = useTranslation('settings');
  return <JobProgress kind="recalculation" title={t('recalculation.title')} />;
}
