import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Footnote } from '../../components/content/Footnote.jsx';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { useUndoableChange } from '../../components/overlay/useUndoToast.js';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { useMissingEquipmentCount } from '../../data/equipment/equipmentApi.js';
import { useListAttentionItemsQuery } from '../../data/repair/repairApi.js';
import { spacing } from '../../theme/tokens.js';
import { SportSheet } from '../Activities/selection/BulkEditSheets.jsx';
import { MissingEquipmentCard } from '../Equipment/linking/MissingEquipmentCard.jsx';
import { AttentionCard } from './AttentionCard.jsx';
import { useAttentionTexts } from './ProposalPreviews.jsx';

function GroupLabel({ group: { reason, count, hasMore } }) {
  const t = useAttentionTexts();
  const { applyChange, isLoading } = useUndoableChange();
  const name = t(`${reason}.group`);
  const action = reason !== 'partialOverlap' && count > 1 && t(`${reason}.acceptAll`);
  const getMessage = ({ acceptedCount }) => t('acceptedCount', { count: acceptedCount });
  return (
    <SectionLabel
      title={t(hasMore ? 'groupOverflow' : 'group', { name, count })}
      caption={isLoading && t('accepting')}
      actionLabel={!isLoading && action}
      actionAccessibilityLabel={t('groupAction', { action, name })}
      onActionPress={() => applyChange(getMessage, 'attention.acceptGroup', reason)}
      style={styles.label}
    />
  );
}

function ItemList({ items, groups, hasMore, onChooseSport }) {
  const t = useAttentionTexts();
  const rows = groups.flatMap(group => [
    { id: group.reason, group },
    ...items.filter(({ reason }) => reason === group.reason),
  ]);
  // The keys keep a running action from passing to the row that reuses its cell.
  const renderRow = ({ item: row }) =>
    row.group ? (
      <GroupLabel key={row.id} group={row.group} />
    ) : (
      <AttentionCard key={row.id} item={row} onChooseSport={onChooseSport} style={styles.item} />
    );
  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.id}
      getItemType={row => row.reason ?? 'group'}
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={
        <View style={styles.footer}>
          {hasMore && <Footnote isCentered message={t('more')} />}
          <MissingEquipmentCard />
        </View>
      }
      contentContainerStyle={styles.content}
    />
  );
}

export function NeedsAttentionScreen() {
  const t = useAttentionTexts();
  const missingEquipmentCount = useMissingEquipmentCount();
  const [sportActivityId, setSportActivityId] = useState(null);
  const closeSportSheet = () => setSportActivityId(null);
  return (
    <Screen isScrollable={false} header={<NavigationBar title={t('title')} />}>
      <QueryView
        query={useListAttentionItemsQuery()}
        isEmpty={({ items }) => items.length === 0 && !missingEquipmentCount}
        empty={
          <EmptyState
            icon="check-circle-outline"
            iconColor="successText"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      >
        {result => <ItemList {...result} onChooseSport={setSportActivityId} />}
      </QueryView>
      {sportActivityId && (
        <SportSheet
          isVisible
          activityIds={[sportActivityId]}
          onClose={closeSportSheet}
          onDone={closeSportSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  label: { marginTop: 0, marginBottom: 0 },
  item: { marginBottom: spacing.sm },
  footer: { gap: spacing.md, marginTop: spacing.xxs },
});
