import { isSpare, isWearItem } from '@lapwing/shared/equipment/equipmentTypes.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/content/Card.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { IconButton } from '../../../components/controls/IconButton.jsx';
import { NavigationBar } from '../../../components/layout/NavigationBar.jsx';
import { Screen } from '../../../components/layout/Screen.jsx';
import { Notice } from '../../../components/status/Notice.jsx';
import { QueryView } from '../../../components/status/QueryView.jsx';
import { ReadOnlyNotice } from '../../../components/status/ReadOnlyNotice.jsx';
import { useEquipmentItems, useGetEquipmentQuery } from '../../../data/equipment/equipmentApi.js';
import { useEntitlement } from '../../../data/subscription/useEntitlement.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { spacing } from '../../../theme/tokens.js';
import { BikeOverview } from './BikeOverview.jsx';
import { BikeSwitcher } from './BikeSwitcher.jsx';
import { DeleteItemButton } from './DeleteItemButton.jsx';
import { HistorySection } from './HistorySection.jsx';
import { ItemActions } from './ItemActions.jsx';
import { ItemFacts } from './ItemFacts.jsx';
import { PredecessorsSection } from './PredecessorsSection.jsx';
import { RemindersSection } from './RemindersSection.jsx';
import { UsageChart } from './UsageChart.jsx';
import { WearOverview } from './WearOverview.jsx';

function ItemTitle({ item }) {
  const { t } = useTranslation('equipment');
  const { formatDate } = useFormatter();
  const bike = useEquipmentItems().find(({ id }) => id === item.bikeId);
  const values = {
    start: formatDate(item.startDate),
    end: formatDate(item.retiredAtMs),
    bikeName: bike?.name,
  };
  const unmountedKey = isSpare(item) ? 'onShelf' : 'detail.since';
  const activeKey = bike ? 'detail.onBike' : unmountedKey;
  return (
    <View style={styles.title}>
      <Text role="heading" variant="headline" style={styles.name}>
        {item.name}
      </Text>
      <Text variant="small" color="textSecondary" style={styles.name}>
        {t(item.retired ? 'detail.period' : activeKey, values)}
      </Text>
    </View>
  );
}

function SuccessorNotice({ item }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const successor = useEquipmentItems().find(other => other.predecessorId === item.id);
  if (!successor) return null;
  return (
    <Notice
      icon="autorenew"
      message={t('detail.replacedBy', { name: successor.name })}
      actionLabel={t('notices.view')}
      onActionPress={() => navigation.replaceParams({ equipmentId: successor.id })}
    />
  );
}

function MissingLimitNotice({ item }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  if (item.retired || item.wear !== null || !isWearItem(item)) return null;
  return (
    <Notice
      icon="bell-outline"
      message={t('detail.noLimit')}
      actionLabel={t('detail.setLimit')}
      onActionPress={() => navigation.navigate('EquipmentForm', { equipmentId: item.id })}
    />
  );
}

function ItemDetail({ item }) {
  const { canEdit } = useEntitlement();
  const isBike = item.type === 'bike';
  const hasGauge = !isBike || item.wear !== null;
  return (
    <>
      {isBike && <BikeSwitcher bikeId={item.id} />}
      <ItemTitle item={item} />
      {item.retired && <SuccessorNotice item={item} />}
      {canEdit && <MissingLimitNotice item={item} />}
      {isBike && <BikeOverview bike={item} />}
      {(hasGauge || item.activityCount > 0) && (
        <Card>{hasGauge ? <WearOverview item={item} /> : <UsageChart item={item} />}</Card>
      )}
      {canEdit && !isBike && <ItemActions item={item} />}
      <RemindersSection item={item} />
      <ItemFacts item={item} />
      <PredecessorsSection item={item} />
      <HistorySection item={item} />
      {canEdit && isBike && <ItemActions item={item} />}
      {canEdit && <DeleteItemButton item={item} />}
    </>
  );
}

export function EquipmentDetailScreen({ navigation, route }) {
  const { t } = useTranslation('equipment');
  const { canEdit } = useEntitlement();
  const { equipmentId } = route.params;
  const query = useGetEquipmentQuery(equipmentId);
  return (
    <Screen
      header={
        <NavigationBar title={t(query.data?.type === 'bike' ? 'bike.title' : 'title')}>
          {canEdit && query.isSuccess && (
            <IconButton
              icon="pencil-outline"
              label={t('actions.edit')}
              onPress={() => navigation.navigate('EquipmentForm', { equipmentId })}
            />
          )}
        </NavigationBar>
      }
    >
      <ReadOnlyNotice />
      <QueryView query={query}>{item => <ItemDetail item={item} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  name: { flexShrink: 1 },
});
