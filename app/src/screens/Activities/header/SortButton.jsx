import { SORT_FIELDS } from '@lapwing/shared/list/listQuery.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListGroup, ListRow } from '../../../components/content/ListRow.jsx';
import { Chip, ChipRow } from '../../../components/controls/Chip.jsx';
import { BottomSheet } from '../../../components/overlay/BottomSheet.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { listSortDirections, useListView } from '../../../data/list/listView.js';

export function SortButton() {
  const { t } = useTranslation('list');
  const { sort, setView } = useListView();
  const sheet = useOverlay();
  const getDirectionText = ({ field, direction }) =>
    t([`sort.${field}.${direction}`, `sort.${direction}`]);
  const describeSort = option =>
    t('sort.option', { field: t(`fields.${option.field}`), direction: getDirectionText(option) });

  const renderOption = option => (
    <Chip
      key={option.direction}
      role="radio"
      label={getDirectionText(option)}
      aria-label={describeSort(option)}
      isSelected={option.field === sort.field && option.direction === sort.direction}
      onPress={() => {
        sheet.close();
        setView({ sort: option });
      }}
      style={styles.option}
    />
  );
  return (
    <>
      <Chip
        icon={sort.direction === 'asc' ? 'arrow-up' : 'arrow-down'}
        label={t([`sort.${sort.field}.shortName`, `fields.${sort.field}`])}
        aria-label={t('sort.label', { sort: describeSort(sort) })}
        onPress={sheet.open}
      />
      {sheet.isVisible && (
        <BottomSheet isVisible title={t('sort.heading')} onClose={sheet.close}>
          <ListGroup>
            {SORT_FIELDS.map(field => (
              <ListRow
                key={field}
                title={t(`fields.${field}`)}
                trailing={
                  <ChipRow>
                    {listSortDirections(field).map(direction => renderOption({ field, direction }))}
                  </ChipRow>
                }
              />
            ))}
          </ListGroup>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ option: { minWidth: 84 } });
