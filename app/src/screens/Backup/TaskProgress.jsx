import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { Footnote } from '../../components/Footnote.jsx';
import { ProgressBar } from '../../components/ProgressBar.jsx';
import { Screen } from '../../components/Screen.jsx';
import { ImportHeading } from '../Import/ImportHeading.jsx';

/** The screen of a running export or restore. `task` is from useRunningTask. */
export function TaskProgress({ header, task, ...headingProps }) {
  const { t } = useTranslation('backup');
  const cancelButton = (
    <Button
      variant="tonal"
      label={t('actions.cancel')}
      isDisabled={!task}
      onPress={task?.cancelTask}
    />
  );
  return (
    <Screen header={header} footer={cancelButton}>
      <Card>
        <ImportHeading {...headingProps} />
        <ProgressBar label={headingProps.title} fraction={task?.fraction ?? 0} height={10} />
      </Card>
      <Footnote isCentered message={t('progressHint')} />
    </Screen>
  );
}
