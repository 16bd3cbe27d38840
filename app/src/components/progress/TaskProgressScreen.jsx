import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeepAwake } from '../../data/useKeepAwake.js';
import { Card } from '../content/Card.jsx';
import { CardHeading } from '../content/CardHeading.jsx';
import { Footnote } from '../content/Footnote.jsx';
import { Button } from '../controls/Button.jsx';
import { Screen } from '../layout/Screen.jsx';
import { ProgressBar } from './ProgressBar.jsx';

/** The screen of a running `task`, which is from useRunningTask and null until it first reports. */
export function TaskProgressScreen({
  header,
  task,
  fraction = task?.fraction ?? 0,
  hint,
  children,
  ...headingProps
}) {
  const { t } = useTranslation();
  const [cancelledTaskId, setCancelledTaskId] = useState();
  // A phone that locks itself suspends the app, and the task with it.
  useKeepAwake();

  function cancelTask() {
    setCancelledTaskId(task.taskId);
    task.cancelTask();
  }

  const cancelButton = (
    <Button
      variant="tonal"
      label={t('actions.cancel')}
      isDisabled={!task || task.taskId === cancelledTaskId}
      onPress={cancelTask}
    />
  );
  return (
    <Screen header={header} footer={cancelButton}>
      <Card>
        <CardHeading {...headingProps} />
        <ProgressBar label={headingProps.title} fraction={fraction} height={10} />
        {children}
      </Card>
      <Footnote isCentered message={hint} />
    </Screen>
  );
}
