import { MAX_SEARCH_LENGTH } from '@lapwing/shared/list/listQuery.js';
import { debounce } from 'es-toolkit/function';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SearchInput } from '../../../components/form/SearchInput.jsx';
import { useListView } from '../../../data/list/listView.js';

const DEBOUNCE_MS = 120;

export function ListSearch({ isShort = false, ...inputProps }) {
  const { t } = useTranslation('list');
  const { filter, changeFilter } = useListView();
  const [pendingText, setPendingText] = useState(null);
  const applySearch = useMemo(
    () => debounce(search => changeFilter({ search }), DEBOUNCE_MS),
    [changeFilter],
  );
  if (pendingText === filter.search) setPendingText(null);

  return (
    <SearchInput
      {...inputProps}
      label={t('search')}
      placeholder={t(isShort ? 'shortSearch' : 'search')}
      value={pendingText ?? filter.search}
      maxLength={MAX_SEARCH_LENGTH}
      onChangeText={text => {
        setPendingText(text);
        applySearch(text);
      }}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { flex: 1 } });
