import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { RecordCounts } from './RecordCounts.jsx';
import { SkippedItems } from './SkippedItems.jsx';

const hasChanges = ({ writtenCounts }) => Object.keys(writtenCounts).length > 0;

/** The key of the strings that describe `result`. */
export function getOutcomeKey(result) {
  if (result.isCancelled) return 'restore.cancelled';
  return hasChanges(result) ? 'restore.finished' : 'restore.unchanged';
}

export function RestoreResult({ header, result }) {
  const { t } = useTranslation('backup');
  const { navigate } = useNavigation();
  const outcomeKey = getOutcomeKey(result);
  return (
    <Screen
      header={header}
      footer={
        <Button label={t('restore.view')} onPress={() => navigate('Activities', { filter: {} })} />
      }
    >
      <EmptyState
        icon={result.isCancelled ? 'stop-circle-outline' : 'check-bold'}
        iconColor={result.isCancelled ? 'warningText' : 'successText'}
        title={t(`${outcomeKey}.title`)}
        message={t(`${outcomeKey}.caption`)}
      />
      {hasChanges(result) && <RecordCounts countsByTable={result.writtenCounts} />}
      <SkippedItems operation="restore" items={result.skippedItems} />
    </Screen>
  );
}
