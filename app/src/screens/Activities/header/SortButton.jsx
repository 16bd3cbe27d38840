import { SORT_FIELDS } from '@lapwing/shared/list/listQuery.js';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/content/Icon.jsx';
import { ListGroup, ListRow } from '../../../components/content/ListRow.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { Chip, ChipRow } from '../../../components/controls/Chip.jsx';
import { Touchable } from '../../../components/controls/Touchable.jsx';
import { BottomSheet } from '../../../components/overlay/BottomSheet.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { listSortDirections, useListView } from '../../../data/list/listView.js';
import { createStyles } from '../../../theme/createStyles.js';

export function SortButton() {
  const { t } = useTranslation('list');
  const styles = useStyles();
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
      <Touchable
        aria-label={t('sort.label', { sort: describeSort(sort) })}
        onPress={sheet.open}
        style={styles.button}
      >
        <Icon name={sort.direction === 'asc' ? 'arrow-up' : 'arrow-down'} size={16} />
        <Text variant="small" weight="semiBold" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {t([`sort.${sort.field}.shortName`, `fields.${sort.field}`])}
        </Text>
      </Touchable>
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

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  option: { minWidth: 84 },
}));
