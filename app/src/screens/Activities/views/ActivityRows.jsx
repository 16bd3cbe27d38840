import { MAX_PAGE_SIZE } from '@lapwing/shared/list/listQuery.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/content/Text.jsx';
import { TextButton } from '../../../components/controls/TextButton.jsx';
import { BottomSheet } from '../../../components/overlay/BottomSheet.jsx';
import { QueryView } from '../../../components/status/QueryView.jsx';
import { spacing } from '../../../theme/tokens.js';
import { ActivityLinkRow } from '../rows/ActivityRow.jsx';

const PAGE_SIZE = 20;

/** `[limit, raiseLimit]` for ActivityRows. `raiseLimit` is undefined at the largest page. */
export function useRowLimit() {
  const [limit, setLimit] = useState(PAGE_SIZE);
  return [limit, limit < MAX_PAGE_SIZE ? () => setLimit(limit + PAGE_SIZE) : undefined];
}

/** A few list rows that open their activities, after calling `onOpen`. */
export function ActivityRows({ rows, hasMore, showsTime, onMorePress, onOpen }) {
  const { t } = useTranslation('views');
  const navigation = useNavigation();
  function openActivity({ id }) {
    onOpen?.();
    navigation.navigate('ActivityDetail', { activityId: id });
  }
  return (
    <View style={styles.rows}>
      {rows.map(row => (
        <ActivityLinkRow key={row.id} row={row} showsTime={showsTime} onOpen={openActivity} />
      ))}
      {hasMore && onMorePress && <TextButton label={t('actions.showMore')} onPress={onMorePress} />}
    </View>
  );
}

/** A sheet of the `{rows, hasMore}` that `query` loads. */
export function ActivityRowsSheet({ query, onMorePress, ...sheetProps }) {
  const { t } = useTranslation('views');
  return (
    <BottomSheet isVisible {...sheetProps}>
      <QueryView
        query={query}
        isEmpty={({ rows }) => rows.length === 0}
        empty={<Text color="textSecondary">{t('noRows')}</Text>}
      >
        {page => <ActivityRows {...page} onMorePress={onMorePress} onOpen={sheetProps.onClose} />}
      </QueryView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.xs } });
