import { indexById } from '@lapwing/shared/collections.js';
import { foldText } from '@lapwing/shared/list/foldText.js';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow } from '../../../components/controls/CheckRow.jsx';
import { SegmentedControl } from '../../../components/controls/SegmentedControl.jsx';
import { SearchInput } from '../../../components/form/SearchInput.jsx';
import { EmptyState } from '../../../components/status/EmptyState.jsx';
import { LoadingState } from '../../../components/status/LoadingState.jsx';
import { useEquipmentItems } from '../../../data/equipment/equipmentApi.js';
import { useGetFilterCountsQuery } from '../../../data/list/listApi.js';
import { useListView } from '../../../data/list/listView.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { TYPE_ICONS } from '../../Equipment/EquipmentIcon.jsx';
import { OperatorControl } from './OperatorControl.jsx';
import { useFilterChoices } from './useFilterChoices.js';

export const CHOICE_PAGE_FIELDS = {
  place: ['countries', 'places'],
  tags: ['tags'],
  equipment: ['equipmentIds'],
  device: ['deviceNames'],
};

const FIELD_ICONS = {
  countries: 'earth',
  places: 'map-marker-outline',
  tags: 'tag-outline',
  equipmentIds: 'cancel',
  deviceNames: 'watch-variant',
};
const NO_SCROLL_ANCHORING = { disabled: true };

function renderChoice({ item: { icon, caption, label, countText, isSelected, toggleChoice } }) {
  return (
    <CheckRow
      icon={icon}
      title={label}
      caption={caption}
      value={countText}
      isChecked={isSelected}
      onChange={toggleChoice}
    />
  );
}

/** Returns `describeChoice(field, value)`. A caption tells apart equipment of the same name. */
function useChoiceDescriptions() {
  const { t } = useTranslation('list');
  const { formatDate } = useFormatter();
  const itemsById = indexById(useEquipmentItems());
  return function describeChoice(field, value) {
    const item = itemsById.get(value);
    if (!item) return { icon: FIELD_ICONS[field] };
    const [min, max] = [item.startDate, item.retiredAtMs].map(time =>
      formatDate(time, { style: 'monthYear' }),
    );
    const periodText = t(item.retired ? 'range.between' : 'range.since', { min, max });
    return {
      icon: TYPE_ICONS[item.type],
      caption: [itemsById.get(item.bikeId)?.name, periodText].filter(Boolean).join(' · '),
    };
  };
}

/** Every place, tag, device or item of equipment, with a search of its own. */
export function ChoicePage({ page }) {
  const { t } = useTranslation('list');
  const { filter, changeFilter } = useListView();
  const { isLoading } = useGetFilterCountsQuery(filter);
  const [isExcluding, setIsExcluding] = useState(false);
  const listChoices = useFilterChoices(isExcluding);
  const [searchText, setSearchText] = useState('');
  const describeChoice = useChoiceDescriptions();
  const searchKey = foldText(searchText).trim();
  const choices = CHOICE_PAGE_FIELDS[page]
    .flatMap(field =>
      listChoices(field).map(choice => ({ ...choice, ...describeChoice(field, choice.value) })),
    )
    .filter(({ label }) => foldText(label).includes(searchKey));
  return (
    <>
      <SearchInput
        label={t(`filters.find.${page}`)}
        value={searchText}
        onChangeText={setSearchText}
      />
      {page !== 'device' && <OperatorControl isExcluding={isExcluding} onChange={setIsExcluding} />}
      {page === 'tags' && !isExcluding && (
        <SegmentedControl
          label={t('filters.tagMatch.label')}
          options={['any', 'all'].map(value => ({ value, label: t(`filters.tagMatch.${value}`) }))}
          value={filter.tagMatch}
          onChange={tagMatch => changeFilter({ tagMatch })}
        />
      )}
      <FlashList
        data={choices}
        renderItem={renderChoice}
        keyExtractor={choice => choice.key}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          isLoading ? (
            <LoadingState />
          ) : (
            <EmptyState
              title={t('filters.noChoices.title')}
              message={t(`filters.noChoices.${page}`)}
            />
          )
        }
      />
    </>
  );
}
