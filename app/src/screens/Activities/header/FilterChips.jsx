import { DEFAULT_FILTER, RANGE_FIELDS } from '@lapwing/shared/list/listQuery.js';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/controls/Chip.jsx';
import { useListView } from '../../../data/list/listView.js';
import { useGetRouteNameQuery } from '../../../data/list/sameRouteApi.js';
import { AttentionChip } from '../../NeedsAttention/AttentionChip.jsx';
import { RecentlyDeletedChip } from '../../RecentlyDeleted/RecentlyDeletedLinks.jsx';
import {
  CHOICE_FIELDS,
  getPeriodChanges,
  getToggleChanges,
  listChosenValues,
} from '../filters/filterChoices.js';
import { useFilterTexts } from '../filters/useFilterTexts.js';

const SHORTCUT_PAGES = ['sport', 'place', 'tags', 'equipment'];

/** `[{key, label, removalChanges}]` for each part of `filter` that is set, but the search. */
function useActiveFilters(filter) {
  const { t } = useTranslation('list');
  const { getChoiceText, getRangeText, getPeriodText } = useFilterTexts(filter);
  const choices = CHOICE_FIELDS.flatMap(field =>
    listChosenValues(filter, field).map(value => ({
      key: `${field}:${value}`,
      label: getChoiceText(field, value),
      removalChanges: getToggleChanges(filter, field, value),
    })),
  );
  const ranges = RANGE_FIELDS.filter(
    field => (filter[field].min ?? filter[field].max) !== null,
  ).map(field => ({
    key: field,
    label: t([`row.${field}`, 'row.value'], { value: getRangeText(field) }),
    removalChanges: { [field]: DEFAULT_FILTER[field] },
  }));
  const period = {
    key: 'period',
    label: getPeriodText(),
    removalChanges: getPeriodChanges('allTime'),
  };
  const { currentData: routeName } = useGetRouteNameQuery(filter.route, { skip: !filter.route });
  const geometries = [
    { key: 'route', label: routeName ?? t('filters.route') },
    { key: 'area', label: t('filters.area') },
  ]
    .filter(({ key }) => filter[key])
    .map(chip => ({ ...chip, removalChanges: { [chip.key]: null } }));
  return [...geometries, ...choices, ...(filter.period === 'allTime' ? [] : [period]), ...ranges];
}

/** `first`, the active filters, `leading`, chips that call `onOpenPage(page)`, and `trailing`. */
export function FilterChips({
  isScrollable = true,
  hasTotals,
  onOpenPage,
  first,
  leading,
  trailing,
}) {
  const { t } = useTranslation('list');
  const { filter, changeFilter } = useListView();
  const activeFilters = useActiveFilters(filter);
  const count = activeFilters.length;
  // The key scrolls the row back to the active filters when one is added.
  return (
    <ChipRow key={isScrollable && count} isScrollable={isScrollable}>
      {first}
      <Chip
        icon="tune-variant"
        label={count > 0 ? count : t('filters.pages.all')}
        aria-label={count > 0 ? t('filters.activeLabel', { count }) : undefined}
        isSelected={count > 0}
        onPress={() => onOpenPage('all')}
      />
      {activeFilters.map(({ key, label, removalChanges }) => (
        <Chip
          key={key}
          isSelected
          label={label}
          aria-label={t('filters.remove', { label })}
          trailingIcon="close"
          onPress={() => changeFilter(removalChanges)}
        />
      ))}
      {/* Its query scans the library, so the rows and the totals go first. */}
      {hasTotals && <AttentionChip isHiddenWhenEmpty />}
      {leading}
      {SHORTCUT_PAGES.map(page => (
        <Chip
          key={page}
          label={t(`filters.pages.${page}`)}
          aria-label={t(`filters.open.${page}`)}
          trailingIcon="chevron-down"
          onPress={() => onOpenPage(page)}
        />
      ))}
      {trailing}
      {hasTotals && <RecentlyDeletedChip />}
    </ChipRow>
  );
}
