import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ActivityPickerSheet } from '../../components/activity/ActivityPickerSheet.jsx';
import { RouteThumbnail } from '../../components/activity/RouteThumbnail.jsx';
import { Badge } from '../../components/content/Badge.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { IconButton } from '../../components/controls/IconButton.jsx';
import { Header } from '../../components/layout/Header.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { ReadOnlyNotice } from '../../components/status/ReadOnlyNotice.jsx';
import { useListSegmentsQuery } from '../../data/segments/segmentsApi.js';
import { useEntitlement } from '../../data/subscription/subscriptionApi.js';
import { useCountText } from '../../i18n/useCountText.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { spacing } from '../../theme/tokens.js';
import { ScanProgress, useIsScanning } from './ScanProgress.jsx';
import { StravaSheet } from './StravaSheet.jsx';

export function SegmentCard({ segment }) {
  const { t } = useTranslation('segments');
  const navigation = useNavigation();
  const getCountText = useCountText('segments');
  const { formatDuration, formatQuantity } = useFormatter();
  const { id: segmentId, name, sport, lengthM, effortCount, bestElapsedS, routeOutline } = segment;
  const isScanning = useIsScanning();
  const captionParts = [
    t(`sports.${sport}`),
    formatQuantity('distance', lengthM, { sport }),
    isScanning && effortCount === 0
      ? t('list.searching')
      : getCountText('effortCount', effortCount),
  ];
  return (
    <ListCard>
      <ListRow
        leading={<RouteThumbnail outline={routeOutline} sport={sport} size={48} />}
        title={name}
        caption={captionParts.join(' · ')}
        trailing={
          effortCount > 0 && (
            <Badge tone="accent" icon="trophy" label={formatDuration(bestElapsedS)} />
          )
        }
        hasChevron={false}
        onPress={() => navigation.navigate('SegmentDetail', { segmentId })}
      />
    </ListCard>
  );
}

const renderSegment = ({ item }) => <SegmentCard segment={item} />;

export function SegmentsScreen({ navigation }) {
  const { t } = useTranslation('segments');
  const { canEdit } = useEntitlement();
  const query = useListSegmentsQuery();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const createProps = {
    icon: 'plus',
    label: t('form.title'),
    onPress: () => setOpenSheet('picker'),
  };
  const importProps = {
    icon: 'cloud-download-outline',
    label: t('strava.import'),
    onPress: () => setOpenSheet('strava'),
  };
  const emptyState = (
    <EmptyState icon="flag-checkered" title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
      {canEdit && <Button {...createProps} />}
      {canEdit && <Button variant="tonal" {...importProps} />}
    </EmptyState>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <Header hasBackButton title={t('title')}>
          {canEdit && query.data?.length > 0 && (
            <>
              <IconButton {...importProps} />
              <IconButton variant="primary" {...createProps} />
            </>
          )}
        </Header>
      }
    >
      <FlatList
        data={query.isError ? [] : query.data}
        renderItem={renderSegment}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.notices}>
            <ReadOnlyNotice />
            <ScanProgress />
          </View>
        }
        ListEmptyComponent={<QueryView query={query} empty={emptyState} />}
      />
      {openSheet === 'picker' && (
        <ActivityPickerSheet
          title={t('form.chooseActivity')}
          emptyMessage={t('form.noActivities')}
          filter={{ isIndoor: false, hasRoute: true }}
          onSelect={activityId => navigation.navigate('NewSegment', { activityId })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'strava' && <StravaSheet onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
  notices: { gap: spacing.sm },
});
