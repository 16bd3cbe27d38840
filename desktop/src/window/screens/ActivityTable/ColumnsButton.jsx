import { ListGroup } from '@lapwing/app/src/components/content/ListRow.jsx';
import { Chip } from '@lapwing/app/src/components/controls/Chip.jsx';
import { SwitchRow } from '@lapwing/app/src/components/controls/SwitchRow.jsx';
import { BottomSheet } from '@lapwing/app/src/components/overlay/BottomSheet.jsx';
import { useOverlay } from '@lapwing/app/src/components/overlay/useOverlay.js';
import { tableColumnsSlice } from '@lapwing/app/src/data/list/tableColumnsSlice.js';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

/** `columns` are those that the table has room for. */
export function ColumnsButton({ columns }) {
  const { t } = useTranslation('desktop');
  const dispatch = useDispatch();
  const choices = useSelector(tableColumnsSlice.selectSlice);
  const sheet = useOverlay();
  const isShown = field => columns.some(column => column.field === field);
  return (
    <>
      <Chip icon="view-column-outline" label={t('table.columns')} onPress={sheet.open} />
      <BottomSheet isVisible={sheet.isVisible} title={t('table.columns')} onClose={sheet.close}>
        <ListGroup>
          {Object.entries(choices).map(([field, isChosen]) => (
            <SwitchRow
              key={field}
              title={t(`list:fields.${field}`)}
              caption={isChosen && !isShown(field) ? t('table.noRoom') : undefined}
              value={isChosen}
              onChange={() => dispatch(tableColumnsSlice.actions.toggleColumn(field))}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    </>
  );
}
