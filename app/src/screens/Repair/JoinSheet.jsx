import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/content/Footnote.jsx';
import { Text } from '../../components/content/Text.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { BottomSheet } from '../../components/overlay/BottomSheet.jsx';
import { useUndoToast } from '../../components/overlay/useUndoToast.js';
import { ErrorNotice } from '../../components/status/ErrorNotice.jsx';
import { LoadingState } from '../../components/status/LoadingState.jsx';
import { useApplyRepairMutation, usePreviewRepairQuery } from '../../data/repair/repairApi.js';
import { useCountText } from '../../i18n/useCountText.js';
import { TotalsTable } from './RepairPreview.jsx';

/** Previews and applies the join of a list's selection. */
export function JoinSheet({ activityIds, onDone, ...sheetProps }) {
  const { t } = useTranslation('repair');
  const getCountText = useCountText('list');
  const showUndoToast = useUndoToast();
  const repair = ['joinActivities', activityIds];
  const [applyRepair, application] = useApplyRepairMutation();
  const preview = usePreviewRepairQuery(repair);
  const [joined] = preview.data ?? [];

  async function handleJoin() {
    const { data } = await applyRepair(repair);
    if (!data) return;
    onDone();
    showUndoToast({ message: t('join.done'), undoId: data.undoId });
  }

  const label = getCountText('activityCount', activityIds.length);
  return (
    <BottomSheet
      {...sheetProps}
      title={t('join.title')}
      label={label}
      footer={
        <Button
          icon="call-merge"
          label={t('join.apply')}
          isDisabled={!joined}
          isLoading={application.isLoading}
          onPress={handleJoin}
        />
      }
    >
      {preview.isLoading && <LoadingState />}
      {joined && (
        <>
          <Text color="textSecondary">{t('join.message')}</Text>
          <TotalsTable rows={[{ label: t('join.together'), activity: joined, isResult: true }]} />
          <Footnote icon="history" message={t('reversible')} />
        </>
      )}
      <ErrorNotice tone="warning" error={joined ? application.error : preview.error} />
    </BottomSheet>
  );
}
