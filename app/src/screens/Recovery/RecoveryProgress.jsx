import { RECOVERY_TASK_KIND } from '@lapwing/shared/export/backupFormat.js';
import { useTranslation } from 'react-i18next';
import { TaskProgressScreen } from '../../components/progress/TaskProgressScreen.jsx';
import { useRunningTask } from '../../data/tasks.js';

export function RecoveryProgress({ header }) {
  const { t } = useTranslation('recovery');
  const task = useRunningTask(RECOVERY_TASK_KIND);
  const phase = task?.phase ?? 'scanning';
  return (
    <TaskProgressScreen
      header={header}
      task={task}
      icon="database-search-outline"
      title={t(`phases.${phase}`)}
      caption={t('step', { number: phase === 'scanning' ? 1 : 2 })}
      hint={t('backup:progressHint')}
    />
  );
}
