import { useGetFilterCountsQuery } from '../../../data/list/listApi.js';
import { useListView } from '../../../data/list/listView.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { getToggleChanges, listChosenValues } from './filterChoices.js';
import { useFilterTexts } from './useFilterTexts.js';

/**
 * Returns `listChoices(field, values?)`: `[{key, value, label, countText, isSelected, toggleChoice}]`
 * for `values`, or else for those that have matches or are chosen, the most frequent first.
 */
export function useFilterChoices() {
  const { filter, changeFilter } = useListView();
  const { formatNumber } = useFormatter();
  const { getChoiceText } = useFilterTexts(filter);
  const { data: counts } = useGetFilterCountsQuery(filter);

  return function listChoices(field, values) {
    const countsByValue = new Map(counts?.[field].map(entry => [entry.value, entry]));
    const chosenValues = listChosenValues(filter, field);
    const matchedValues = [...countsByValue.keys()].filter(
      value => countsByValue.get(value).count > 0,
    );
    return (values ?? [...new Set([...matchedValues, ...chosenValues])]).map(value => {
      const { label = getChoiceText(field, value), count = 0 } = countsByValue.get(value) ?? {};
      return {
        key: `${field}:${value}`,
        value,
        label,
        countText: counts ? formatNumber(count) : '',
        isSelected: chosenValues.includes(value),
        toggleChoice: () => changeFilter(getToggleChanges(filter, field, value)),
      };
    });
  };
}
