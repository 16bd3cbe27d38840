import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { ActivityPickerSheet } from '../../components/activity/ActivityPickerSheet.jsx';
import { ListCard } from '../../components/content/ListRow.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { IconButton } from '../../components/controls/IconButton.jsx';
import { useFilePicker } from '../../components/controls/useFilePicker.js';
import { Header } from '../../components/layout/Header.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { OptionSheet } from '../../components/overlay/OptionSheet.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { useFileImport } from '../../data/import/useFileImport.js';
import { useListRoutesQuery } from '../../data/routes/routesApi.js';
import { spacing } from '../../theme/tokens.js';
import { RouteListRow } from './RouteListRow.jsx';
import { useRouteCommands } from './useRouteCommands.js';

export function RoutesScreen({ navigation }) {
  const { t } = useTranslation('routes');
  const query = useListRoutesQuery();
  const { importFiles } = useFileImport();
  const { saveActivityAsRoute } = useRouteCommands();
  const [sheetName, setSheetName] = useState(null);
  const { pickFiles } = useFilePicker({ allowMultiple: true }, files => {
    navigation.navigate('Import');
    importFiles(files);
  });
  const fromFile = { icon: 'file-import-outline', label: t('list.fromFile'), onPress: pickFiles };
  const fromActivity = {
    icon: 'format-list-bulleted',
    label: t('list.fromActivity'),
    onPress: () => setSheetName('activities'),
  };
  const sources = [{ ...fromFile, caption: t('list.fromFileCaption') }, fromActivity];

  const header = (
    <Header hasBackButton title={t('title')}>
      {query.data?.length > 0 && (
        <IconButton
          icon="plus"
          variant="primary"
          label={t('list.add')}
          onPress={() => setSheetName('sources')}
        />
      )}
    </Header>
  );
  const emptyState = (
    <EmptyState
      icon="map-marker-path"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
    >
      <Button {...fromFile} />
      <Button variant="tonal" {...fromActivity} />
    </EmptyState>
  );
  const renderRoute = ({ item }) => (
    <ListCard>
      <RouteListRow
        route={item}
        onPress={() => navigation.navigate('RouteDetail', { routeId: item.id })}
      />
    </ListCard>
  );
  return (
    <Screen isScrollable={false} header={header}>
      <FlatList
        data={query.isError ? [] : query.data}
        renderItem={renderRoute}
        ListEmptyComponent={<QueryView query={query} empty={emptyState} />}
        contentContainerStyle={styles.list}
      />
      <OptionSheet
        isVisible={sheetName === 'sources'}
        title={t('list.add')}
        options={sources.map((source, value) => ({ ...source, value }))}
        onSelect={index => sources[index].onPress()}
        onClose={() => setSheetName(null)}
      />
      {sheetName === 'activities' && (
        <ActivityPickerSheet
          title={fromActivity.label}
          emptyMessage={t('list.noActivities')}
          filter={{ isIndoor: false, hasRoute: true }}
          onSelect={saveActivityAsRoute}
          onClose={() => setSheetName(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
