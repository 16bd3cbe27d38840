import { HEALTH_IMPORT_TASK_KIND } from '@lapwing/shared/schemas/healthImport.js';
import { useTranslation } from 'react-i18next';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { useServiceEvent } from '../../data/dependencies.js';
import { useRunningTask } from '../../data/tasks.js';
import {
  useGetHealthStatusQuery,
  useImportHealthRangeMutation,
  useResumeHealthImportMutation,
} from '../../data/watch/healthApi.js';
import { ImportProgress } from '../Import/ImportProgress.jsx';
import { HealthImportResult } from './HealthImportResult.jsx';
import { HealthImportStart, useRangeForm } from './HealthImportStart.jsx';

export function HealthImportScreen({ navigation, route }) {
  const { t } = useTranslation('watch');
  const title = t('rangeImport.title');
  const statusQuery = useGetHealthStatusQuery(undefined, { refetchOnMountOrArgChange: true });
  const task = useRunningTask(HEALTH_IMPORT_TASK_KIND);
  const rangeForm = useRangeForm();
  const [importRange, importState] = useImportHealthRangeMutation();
  const [resumeImport, resumeState] = useResumeHealthImportMutation();
  const { data: status } = statusQuery;

  function setShowsResult(showsResult) {
    importState.reset();
    resumeState.reset();
    navigation.setParams({ showsResult });
  }
  useServiceEvent('healthImportFinished', () => setShowsResult(true));

  if (task) return <ImportProgress title={title} task={task} />;
  if (!status) {
    return (
      <Screen header={<NavigationBar isModal title={title} />}>
        <QueryView query={statusQuery} />
      </Screen>
    );
  }
  if (route.params?.showsResult) {
    return (
      <HealthImportResult
        title={title}
        storeName={status.storeName}
        onClose={() => setShowsResult(false)}
      />
    );
  }
  return (
    <HealthImportStart
      title={title}
      status={status}
      rangeForm={rangeForm}
      error={resumeState.error ?? importState.error}
      isStarting={importState.isLoading}
      onStart={importRange}
      onResume={() => resumeImport()}
    />
  );
}
