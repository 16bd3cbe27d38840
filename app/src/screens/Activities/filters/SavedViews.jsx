import { savedViewSchema } from '@lapwing/shared/list/listQuery.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../../components/controls/Chip.jsx';
import { NameDialog } from '../../../components/form/NameDialog.jsx';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { SectionLabel } from '../../../components/layout/SectionLabel.jsx';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog.jsx';
import { useDeleteSavedViewMutation, useSaveViewMutation } from '../../../data/list/listApi.js';
import { useListView, useSavedViews } from '../../../data/list/listView.js';
import { getErrorText } from '../../../i18n/getErrorText.js';
import { spacing } from '../../../theme/tokens.js';
import { AttentionChip } from '../../NeedsAttention/AttentionChip.jsx';

function SaveViewDialog({ view, onClose }) {
  const { t } = useTranslation('list');
  const [saveView, { error, isLoading }] = useSaveViewMutation();
  const form = useZodForm(savedViewSchema, { defaultValues: { name: '', ...view } });
  return (
    <NameDialog
      form={form}
      title={t('views.save')}
      message={t('views.saveMessage')}
      label={t('views.name')}
      error={error}
      isLoading={isLoading}
      onSubmit={saveView}
      onClose={onClose}
    />
  );
}

function DeleteViewDialog({ view, onClose }) {
  const { t } = useTranslation('list');
  const [deleteView, { error }] = useDeleteSavedViewMutation();

  async function confirmDeletion() {
    if (!(await deleteView(view.id)).error) onClose();
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('views.deleteTitle', { name: view.name })}
      message={error ? getErrorText(error) : t('views.deleteMessage')}
      confirmLabel={t('actions.delete')}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}

/** The saved views as chips. The current filter and sort can be saved, or deleted if they are. */
export function SavedViews({ onClose }) {
  const { t } = useTranslation('list');
  const { filter, sort, viewType, setView } = useListView();
  const { views, currentView } = useSavedViews();
  const [dialogView, setDialogView] = useState(null);
  const Dialog = dialogView?.id ? DeleteViewDialog : SaveViewDialog;
  return (
    <>
      <SectionLabel
        title={t('views.title')}
        actionLabel={t(currentView ? 'views.delete' : 'views.save')}
        onActionPress={() => setDialogView(currentView ?? { filter, sort, viewType })}
      />
      <ChipRow isScrollable style={styles.chips}>
        {views.map(view => (
          <Chip
            key={view.id}
            role="radio"
            icon="bookmark-outline"
            label={view.name}
            isSelected={view === currentView}
            onPress={() => setView(view)}
          />
        ))}
        <AttentionChip onOpen={onClose} />
      </ChipRow>
      {dialogView && <Dialog view={dialogView} onClose={() => setDialogView(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ chips: { marginVertical: -spacing.xs } });
