import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Footnote } from '../../components/content/Footnote.jsx';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { useMissingEquipmentCount } from '../../data/equipment/equipmentApi.js';
import { useListAttentionItemsQuery } from '../../data/list/listApi.js';
import { spacing } from '../../theme/tokens.js';
import { MissingEquipmentCard } from '../Equipment/linking/MissingEquipmentCard.jsx';
import { AttentionCard } from './AttentionCard.jsx';

// The key keeps a card's running action from passing to the item that reuses its cell.
const renderItem = ({ item }) => <AttentionCard key={item.id} item={item} style={styles.item} />;

export function NeedsAttentionScreen() {
  const { t } = useTranslation('list');
  const missingEquipmentCount = useMissingEquipmentCount();
  return (
    <Screen isScrollable={false} header={<NavigationBar title={t('attention.title')} />}>
      <QueryView
        query={useListAttentionItemsQuery()}
        isEmpty={({ items }) => items.length === 0 && !missingEquipmentCount}
        empty={
          <EmptyState
            icon="check-circle-outline"
            iconColor="successText"
            title={t('attention.emptyTitle')}
            message={t('attention.emptyMessage')}
          />
        }
      >
        {({ items, hasMore }) => (
          <FlashList
            data={items}
            renderItem={renderItem}
            keyExtractor={item => item.id}
            ListHeaderComponent={MissingEquipmentCard}
            ListFooterComponent={
              hasMore ? (
                <Footnote isCentered message={t('attention.more')} style={styles.item} />
              ) : null
            }
            contentContainerStyle={styles.content}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  item: { marginTop: spacing.md },
});
