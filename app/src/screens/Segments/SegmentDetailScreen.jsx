import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/content/Card.jsx';
import { Footnote } from '../../components/content/Footnote.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { Metric, MetricRow } from '../../components/content/Metric.jsx';
import { Text } from '../../components/content/Text.jsx';
import { IconButton } from '../../components/controls/IconButton.jsx';
import { TextButton } from '../../components/controls/TextButton.jsx';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { TrackMap } from '../../components/map/TrackMap.jsx';
import { ConfirmDialog, useConfirmation } from '../../components/overlay/ConfirmDialog.jsx';
import { OptionSheet } from '../../components/overlay/OptionSheet.jsx';
import { showToast } from '../../components/overlay/Toast.jsx';
import { useOverlay } from '../../components/overlay/useOverlay.js';
import { QueryView } from '../../components/status/QueryView.jsx';
import { ReadOnlyNotice } from '../../components/status/ReadOnlyNotice.jsx';
import { useDeleteSegmentMutation, useGetSegmentQuery } from '../../data/segments/segmentsApi.js';
import { useEntitlement } from '../../data/subscription/subscriptionApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { DarkThemeProvider } from '../../theme/ThemeProvider.jsx';
import { radii, spacing } from '../../theme/tokens.js';
import { EffortTime } from './EffortTime.jsx';
import { ScanProgress, useIsScanning } from './ScanProgress.jsx';

const PAGE_SIZE = 50;

function SegmentActions({ segment: { id: segmentId, name, sport } }) {
  const { t } = useTranslation('segments');
  const navigation = useNavigation();
  const [deleteSegment] = useDeleteSegmentMutation();
  const menu = useOverlay();
  const confirmation = useConfirmation(async () => {
    await deleteSegment(segmentId).unwrap();
    navigation.goBack();
    showToast({ message: t('delete.done'), tone: 'success' });
  });

  return (
    <>
      <IconButton icon="dots-horizontal" label={t('detail.actions')} onPress={menu.open} />
      <OptionSheet
        isVisible={menu.isVisible}
        title={name}
        options={[
          { value: 'edit', label: t('edit'), icon: 'pencil-outline' },
          {
            value: 'delete',
            label: t('delete.action'),
            icon: 'trash-can-outline',
            isDestructive: true,
          },
        ]}
        onSelect={action =>
          action === 'edit'
            ? navigation.navigate('EditSegment', { segmentId, name, sport })
            : confirmation.open()
        }
        onClose={menu.close}
      />
      <ConfirmDialog
        {...confirmation.dialogProps}
        isDestructive
        title={t('delete.title', { name })}
        message={t('delete.message')}
        confirmLabel={t('actions.delete')}
      />
    </>
  );
}

function SegmentSummary({ segment }) {
  const { t } = useTranslation('segments');
  const { formatDuration, formatNumber, formatQuantityParts } = useFormatter();
  const { name, sport, points, lengthM, stravaId, effortCount, bestElapsedS } = segment;
  const lengthParts = formatQuantityParts('distance', lengthM, { sport });
  const track = useMemo(
    () => ({ lat: points.map(([lat]) => lat), lon: points.map(([, lon]) => lon) }),
    [points],
  );
  return (
    <DarkThemeProvider>
      <Card style={styles.card}>
        <TrackMap label={t('detail.map')} track={track} style={styles.map} />
        <View style={styles.content}>
          <Text variant="small" color="textSecondary">
            {[t(`sports.${sport}`), stravaId && t('detail.fromStrava')].filter(Boolean).join(' · ')}
          </Text>
          <Text role="heading" aria-level={2} variant="title">
            {name}
          </Text>
          <MetricRow style={styles.metrics}>
            <Metric variant="headline" caption={t('detail.length')} {...lengthParts} />
            <Metric
              variant="headline"
              caption={t('detail.topTime')}
              value={formatDuration(bestElapsedS)}
            />
            <Metric
              variant="headline"
              caption={t('detail.efforts')}
              value={formatNumber(effortCount)}
            />
          </MetricRow>
        </View>
      </Card>
    </DarkThemeProvider>
  );
}

export function Leaderboard({ segment, onShowMore }) {
  const { t } = useTranslation('segments');
  const navigation = useNavigation();
  const { formatDate, formatNumber, formatQuantity } = useFormatter();
  const { efforts, effortCount, bestElapsedS, lengthM, sport } = segment;
  const isScanning = useIsScanning();
  if (efforts.length === 0)
    return (
      <Footnote
        message={t(isScanning ? 'detail.searching' : 'detail.noEfforts', {
          sport: t(`sports.${sport}`),
        })}
      />
    );
  // An effort can start or end a little inside the segment. Any extra length is GPS scatter.
  const formatSpeed = ({ distanceM, elapsedS }) =>
    formatQuantity('speed', Math.min(distanceM ?? lengthM, lengthM) / elapsedS, { sport });
  return (
    <>
      <ListCard>
        {efforts.map(effort => (
          <ListRow
            key={`${effort.activityId} ${effort.startS}`}
            testID="effort-row"
            leading={
              <Text
                weight="extraBold"
                color={effort.rank === 1 ? 'accentText' : 'textSecondary'}
                align="center"
                isTabular
                style={styles.rank}
              >
                {formatNumber(effort.rank)}
              </Text>
            }
            title={effort.title}
            caption={`${formatDate(effort.localDate)} · ${formatSpeed(effort)}`}
            trailing={<EffortTime effort={effort} bestElapsedS={bestElapsedS} />}
            onPress={() => navigation.navigate('ActivityDetail', { activityId: effort.activityId })}
          />
        ))}
      </ListCard>
      {efforts.length < effortCount && (
        <TextButton label={t('actions.showMore')} onPress={onShowMore} />
      )}
    </>
  );
}

export function SegmentDetailScreen({ route }) {
  const { t } = useTranslation('segments');
  const { canEdit } = useEntitlement();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useGetSegmentQuery({ segmentId: route.params.segmentId, limit });
  return (
    <Screen
      header={
        <NavigationBar title={t('detail.title')}>
          {canEdit && query.data && <SegmentActions segment={query.data} />}
        </NavigationBar>
      }
    >
      <ReadOnlyNotice />
      <QueryView query={query}>
        {segment => (
          <>
            <SegmentSummary segment={segment} />
            <ScanProgress />
            <SectionLabel title={t('detail.leaderboard')} />
            <Leaderboard segment={segment} onShowMore={() => setLimit(limit + PAGE_SIZE)} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 20 },
  card: { gap: 0, padding: 0, borderRadius: radii.sheet, overflow: 'hidden' },
  map: { height: 220 },
  content: { gap: 2, padding: spacing.lg },
  metrics: { marginTop: spacing.sm },
});
