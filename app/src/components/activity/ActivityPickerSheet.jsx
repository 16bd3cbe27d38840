import { MAX_SEARCH_LENGTH } from '@lapwing/shared/list/listQuery.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetListPageQuery } from '../../data/list/listApi.js';
import { Footnote } from '../content/Footnote.jsx';
import { ListGroup, ListRow } from '../content/ListRow.jsx';
import { SearchInput } from '../form/SearchInput.jsx';
import { ScrollArea } from '../layout/ScrollArea.jsx';
import { BottomSheet } from '../overlay/BottomSheet.jsx';
import { QueryView } from '../status/QueryView.jsx';
import { describeValue } from './activityValues.js';
import { SportIcon } from './SportIcon.jsx';
import { useValueFormat } from './useValueFormat.js';

const MAX_ROW_COUNT = 30;

function CandidateRow({ row, onPress }) {
  const format = useValueFormat(row.sport);
  const field = row.distanceM > 0 ? 'distanceM' : 'durationS';
  return (
    <ListRow
      leading={<SportIcon sport={row.sport} subSport={row.subSport} />}
      title={row.title}
      caption={format.formatter.formatDate(row.localStartMs, { utcOffsetS: 0 })}
      value={describeValue(field, row[field], format).text}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

/** Offers the latest activities, or those found by search, that pass `filter` and `isEligible`. */
export function ActivityPickerSheet({
  title,
  emptyMessage,
  filter,
  isEligible = () => true,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useGetListPageQuery({
    filter: { ...filter, search },
    limit: MAX_ROW_COUNT,
  });
  const listCandidates = page => page.rows.filter(isEligible);

  function selectActivity(activityId) {
    onClose();
    onSelect(activityId);
  }

  // At full height, the search field stays where it is while the results change.
  return (
    <BottomSheet isVisible isScrollable={false} title={title} onClose={onClose}>
      <SearchInput
        label={t('activityPicker.search')}
        value={search}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={setSearch}
      />
      <ScrollArea>
        <QueryView
          query={query}
          isEmpty={page => listCandidates(page).length === 0}
          empty={<Footnote isCentered message={emptyMessage ?? t('activityPicker.noMatches')} />}
        >
          {page => (
            <ListGroup>
              {listCandidates(page).map(row => (
                <CandidateRow key={row.id} row={row} onPress={() => selectActivity(row.id)} />
              ))}
              {page.hasMore && <Footnote isCentered message={t('activityPicker.moreMatches')} />}
            </ListGroup>
          )}
        </QueryView>
      </ScrollArea>
    </BottomSheet>
  );
}
