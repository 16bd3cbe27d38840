import { xor } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TagInput } from '../../../components/activity/TagInput.jsx';
import { Chip, ChipRow } from '../../../components/controls/Chip.jsx';
import { Field } from '../../../components/form/Field.jsx';
import { useListTagsQuery } from '../../../data/list/listApi.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { BulkEditSheet } from './BulkEditSheet.jsx';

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
