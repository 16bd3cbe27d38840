import { MAX_SEARCH_LENGTH } from '@lapwing/shared/list/listQuery.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SearchInput } from '../../../components/form/SearchInput.jsx';
import { useIsNarrow } from '../../../components/layout/useIsNarrow.js';
import { useListView } from '../../../data/list/listView.js';

const DEBOUNCE_MS = 120;

export function ListSearch(inputProps) {
  const { t } = useTranslation('list');
  const isNarrow = useIsNarrow();
  const { filter, changeFilter } = useListView();
  const [pendingText, setPendingText] = useState(null);
  useEffect(() => {
    if (pendingText === null) return undefined;
    const timeoutId = setTimeout(() => changeFilter({ search: pendingText }), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [changeFilter, pendingText]);
  if (pendingText === filter.search) setPendingText(null);

  return (
    <SearchInput
      {...inputProps}
      label={t('search')}
      placeholder={t(isNarrow ? 'shortSearch' : 'search')}
      value={pendingText ?? filter.search}
      maxLength={MAX_SEARCH_LENGTH}
      onChangeText={setPendingText}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { flex: 1 } });
