import { useTranslation } from 'react-i18next';
import { useRunningTask } from '../../data/tasks.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { Card } from '../content/Card.jsx';
import { Footnote } from '../content/Footnote.jsx';
import { Text } from '../content/Text.jsx';
import { ProgressBar } from './ProgressBar.jsx';

/** Shown while background jobs of `kind` are being handled. */
export function JobProgress({ kind, title }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const task = useRunningTask(kind);
  if (!task) return null;
  return (
    <Card>
      <Text weight="semiBold">{title}</Text>
      <ProgressBar label={title} fraction={task.fraction} />
      <Footnote
        message={t('states.jobProgress', {
          completed: formatNumber(task.completedCount),
          total: formatNumber(task.totalCount),
        })}
      />
    </Card>
  );
}

/** Shown while zone times and training load are recalculated for a new profile or zones. */
export function RecalculationProgress() {
  const { t } = useTranslation('settings');
  return <JobProgress kind="recalculation" title={t('recalculation.title')} />;
}
