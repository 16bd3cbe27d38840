import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SportPicker } from '../../../components/activity/SportPicker.jsx';
import { BulkEditSheet } from './BulkEditSheet.jsx';

export function SportSheet(sheetProps) {
  const { t } = useTranslation('list');
  const [edit, setEdit] = useState(null);
  return (
    <BulkEditSheet {...sheetProps} title={t('selection.changeSport')} edit={edit}>
      <SportPicker {...edit} onChange={setEdit} />
    </BulkEditSheet>
  );
}
