import { useTranslation } from 'react-i18next';
import { useRunningTask } from '../data/tasks.js';
import { useFormatter } from '../i18n/useFormatter.js';
import { Card } from './Card.jsx';
import { Footnote } from './Footnote.jsx';
import { ProgressBar } from './ProgressBar.jsx';
import { Text } from './Text.jsx';

/** Shown while zone times and training load catch up with a change of profile or zones. */
export function RecalculationProgress() {
  const { t } = useTranslation('settings');
  const { formatNumber } = useFormatter();
  const task = useRunningTask('recalculation');
  if (!task) return null;
  return (
    <Card>
      <Text weight="semiBold">{t('recalculation.title')}</Text>
      <ProgressBar label={t('recalculation.title')} fraction={task.fraction} />
      <Footnote
        message={t('recalculation.progress', {
          completed: formatNumber(task.completedCount),
          total: formatNumber(task.totalCount),
        })}
      />
    </Card>
  );
}
