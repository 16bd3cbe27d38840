import { EXCLUSION_FIELDS } from '@lapwing/shared/list/listQuery.js';
import { useGetFilterCountsQuery } from '../../../data/list/listApi.js';
import { useListView } from '../../../data/list/listView.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { getToggleChanges, listChosenValues } from './filterChoices.js';
import { useFilterTexts } from './useFilterTexts.js';

/**
 * Returns `listChoices(field, values?)`: `[{key, value, label, countText, isSelected, toggleChoice}]`
 * for `values`, or else for those that have matches or are chosen, the most frequent first. With
 * `isExcluding`, turning a choice on means "is not".
 */
export function useFilterChoices(isExcluding = false) {
  const { filter, changeFilter } = useListView();
  const { formatNumber } = useFormatter();
  const { getChoiceText } = useFilterTexts(filter);
  const { data: counts } = useGetFilterCountsQuery(filter);

  return function listChoices(field, values) {
    const countsByValue = new Map(counts?.[field].map(entry => [entry.value, entry]));
    const chosenValues = listChosenValues(filter, field);
    const excludedValues = listChosenValues(filter, EXCLUSION_FIELDS[field]);
    const matchedValues = [...countsByValue.keys()].filter(
      value => countsByValue.get(value).count > 0,
    );
    return (values ?? [...new Set([...matchedValues, ...chosenValues, ...excludedValues])]).map(
      value => {
        const { label = getChoiceText(field, value), count = 0 } = countsByValue.get(value) ?? {};
        const isExcluded = excludedValues.includes(value);
        const toggledField = isExcluded || isExcluding ? EXCLUSION_FIELDS[field] : field;
        return {
          key: `${field}:${value}`,
          value,
          label: isExcluded ? getChoiceText(toggledField, value) : label,
          countText: counts && !isExcluded ? formatNumber(count) : '',
          isSelected: isExcluded || chosenValues.includes(value),
          toggleChoice: () => changeFilter(getToggleChanges(filter, toggledField, value)),
        };
      },
    );
  };
}
