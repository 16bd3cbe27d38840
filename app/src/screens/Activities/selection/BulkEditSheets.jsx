import { xor } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SportPicker } from '../../../components/activity/SportPicker.jsx';
import { TagInput } from '../../../components/activity/TagInput.jsx';
import { Button } from '../../../components/controls/Button.jsx';
import { Chip, ChipRow } from '../../../components/controls/Chip.jsx';
import { Field } from '../../../components/form/Field.jsx';
import { BottomSheet } from '../../../components/overlay/BottomSheet.jsx';
import { useUndoToast } from '../../../components/overlay/useUndoToast.js';
import { ErrorNotice } from '../../../components/status/ErrorNotice.jsx';
import { useEditActivitiesMutation } from '../../../data/list/activityChangesApi.js';
import { useListTagsQuery } from '../../../data/list/listApi.js';
import { useCountText } from '../../../i18n/useCountText.js';
import { useFormatter } from '../../../i18n/useFormatter.js';

/** A sheet that applies `edit` to `activityIds` and offers Undo. A null `edit` disables Apply. */
function BulkEditSheet({ activityIds, edit, onDone, ...sheetProps }) {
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

export function SportSheet(sheetProps) {
  const { t } = useTranslation('list');
  const [choice, setChoice] = useState(null);
  // Without a chosen sub-sport, a trail run among the selected activities stays one.
  const edit = choice && (choice.subSport ? choice : { sport: choice.sport });
  return (
    <BulkEditSheet {...sheetProps} title={t('selection.changeSport')} edit={edit}>
      <SportPicker {...choice} onChange={setChoice} />
    </BulkEditSheet>
  );
}

export function TagSheet(sheetProps) {
  const { t } = useTranslation('list');
  const { formatNumber } = useFormatter();
  const { data: presentTags = [] } = useListTagsQuery(sheetProps.activityIds);
  const [addedTags, setAddedTags] = useState([]);
  const [removedTags, setRemovedTags] = useState([]);
  const hasChanges = addedTags.length + removedTags.length > 0;
  return (
    <BulkEditSheet
      {...sheetProps}
      title={t('selection.changeTags')}
      edit={hasChanges ? { addedTags, removedTags } : null}
    >
      <TagInput label={t('selection.addTags')} tags={addedTags} onChange={setAddedTags} />
      {presentTags.length > 0 && (
        <Field label={t('selection.removeTags')}>
          <ChipRow>
            {presentTags.map(({ value: tag, count }) => (
              <Chip
                key={tag}
                role="checkbox"
                icon={removedTags.includes(tag) ? 'minus-circle' : 'minus-circle-outline'}
                label={`${tag} · ${formatNumber(count)}`}
                aria-label={t('tags.remove', { tag })}
                isSelected={removedTags.includes(tag)}
                onPress={() => setRemovedTags(xor(removedTags, [tag]))}
              />
            ))}
          </ChipRow>
        </Field>
      )}
    </BulkEditSheet>
  );
}
