import { getItemKey } from '@lapwing/shared/records/skippedItems.js';
import { orderBy } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { TextButton } from '../../components/controls/TextButton.jsx';
import { Notice } from '../../components/status/Notice.jsx';
import { useCountText } from '../../i18n/useCountText.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { RECORD_GROUPS } from './RecordCounts.jsx';

// Few enough to leave the screen's actions in view.
const FIRST_ITEM_COUNT = 4;
const PAGE_SIZE = 50;

function SkippedItemRow({ item: { tableName, name, localDate } }) {
  const { t } = useTranslation('backup');
  const { formatDate } = useFormatter();
  const group = RECORD_GROUPS.find(({ tableNames }) => tableNames.includes(tableName));
  return (
    <ListRow
      accessible
      icon={group?.icon ?? 'file-outline'}
      title={name ?? t('skipped.unnamed')}
      caption={localDate ? formatDate(localDate) : group && t(`counts.${group.name}`)}
    />
  );
}

/** Names what `operation` (export, restore, sync or recovery) has left out, the latest first. */
export function SkippedItems({ operation, items = [] }) {
  const { t } = useTranslation('backup');
  const getCountText = useCountText('backup');
  const [shownCount, setShownCount] = useState(FIRST_ITEM_COUNT);
  if (items.length === 0) return null;
  const shownItems = orderBy(items, [item => item.localDate ?? ''], ['desc']).slice(0, shownCount);
  return (
    <>
      <Notice tone="warning" message={getCountText(`skipped.${operation}`, items.length)} />
      <ListCard>
        {shownItems.map(item => (
          <SkippedItemRow key={getItemKey(item)} item={item} />
        ))}
      </ListCard>
      {items.length > shownCount && (
        <TextButton
          label={t('actions.showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
