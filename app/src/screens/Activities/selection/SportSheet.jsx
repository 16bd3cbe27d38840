import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SportPicker } from '../../../components/activity/SportPicker.jsx';
import { BulkEditSheet } from './BulkEditSheet.jsx';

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
