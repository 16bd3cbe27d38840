import { groupBy } from '@lapwing/shared/collections.js';
import { PRESET_PERIODS } from '@lapwing/shared/list/periods.js';
import { sumBy } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/content/Icon.jsx';
import { ListGroup, ListRow } from '../../../components/content/ListRow.jsx';
import { ChipRow } from '../../../components/controls/Chip.jsx';
import { DateInput } from '../../../components/form/DateField.jsx';
import { Field } from '../../../components/form/Field.jsx';
import { FieldRow } from '../../../components/form/FieldRow.jsx';
import { useGetListSummaryQuery } from '../../../data/list/listApi.js';
import { useListView } from '../../../data/list/listView.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { ChoiceChips } from './ChoiceChips.jsx';
import { getChosenYear, getPeriodChanges, getYearChanges } from './filterChoices.js';
import { useFilterChoices } from './useFilterChoices.js';

function YearChips() {
  const { formatNumber } = useFormatter();
  const { filter, changeFilter } = useListView();
  const { data } = useGetListSummaryQuery({ ...filter, ...getPeriodChanges('allTime') });
  const monthsByYear = groupBy(data?.months ?? [], ({ month }) => month.slice(0, 4));
  const choices = [...monthsByYear].reverse().map(([year, months]) => ({
    key: year,
    label: year,
    countText: formatNumber(sumBy(months, ({ count }) => count)),
    isSelected: year === getChosenYear(filter),
    toggleChoice: () => changeFilter(getYearChanges(year)),
  }));
  return (
    <ChipRow>
      <ChoiceChips role="radio" choices={choices} />
    </ChipRow>
  );
}

export function PeriodPage() {
  const { t } = useTranslation('list');
  const { filter, changeFilter } = useListView();
  const listChoices = useFilterChoices();
  const limitsByField = {
    fromDate: { maxDate: filter.toDate },
    toDate: { minDate: filter.fromDate },
  };
  const renderDateField = ([field, limits]) => (
    <Field key={field} label={t(`filters.${field}`)}>
      <DateInput
        {...limits}
        label={t(`filters.${field}`)}
        value={filter[field]}
        onChange={date => changeFilter({ period: 'custom', [field]: date })}
      />
    </Field>
  );
  const presets = listChoices('period', PRESET_PERIODS);
  return (
    <>
      <ListGroup>
        {presets.map(({ value, countText, isSelected }) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={isSelected}
            title={t([`longPeriods.${value}`, `periods.${value}`])}
            value={countText}
            hasChevron={false}
            trailing={<Icon name="check" color={isSelected ? 'accentText' : 'transparent'} />}
            onPress={() => changeFilter(getPeriodChanges(value))}
          />
        ))}
      </ListGroup>
      <YearChips />
      <FieldRow>{Object.entries(limitsByField).map(renderDateField)}</FieldRow>
    </>
  );
}
