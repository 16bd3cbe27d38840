import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button.jsx';
import { BottomSheet } from '../../../components/overlay/BottomSheet.jsx';
import { useUndoToast } from '../../../components/overlay/useUndoToast.js';
import { ErrorNotice } from '../../../components/status/ErrorNotice.jsx';
import { useEditActivitiesMutation } from '../../../data/list/activityChangesApi.js';
import { useCountText } from '../../../i18n/useCountText.js';

/** A sheet that applies `edit` to `activityIds` and offers Undo. A null `edit` disables Apply. */
export function BulkEditSheet({ activityIds, edit, onDone, ...sheetProps }) {
  const { t } = useTranslation('list');
  const getCountText = useCountText('list');
  const showUndoToast = useUndoToast();
  const [editActivities, { error, isLoading }] = useEditActivitiesMutation();
  const applyEdit = async () => {
    const { data } = await editActivities({ activityIds, edit });
    if (!data) return;
    onDone();
    showUndoToast({
      undoId: data.undoId,
      message: getCountText('selection.changed', data.changedCount),
    });
  };
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('selection.apply')}
        isDisabled={!edit}
        isLoading={isLoading}
        onPress={applyEdit}
      />
    </>
  );
  const label = getCountText('activityCount', activityIds.length);
  return <BottomSheet {...sheetProps} label={label} footer={footer} />;
}
