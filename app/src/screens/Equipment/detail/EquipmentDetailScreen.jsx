import { isSpare, isWearItem, listPartTypes } from '@lapwing/shared/equipment/equipmentTypes.js';
import { listActiveBikes } from '@lapwing/shared/equipment/maintenance.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/content/Card.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { IconButton } from '../../../components/controls/IconButton.jsx';
import { RadioChips } from '../../../components/controls/RadioChips.jsx';
import { TextButton } from '../../../components/controls/TextButton.jsx';
import { useSubmitChange } from '../../../components/form/useSubmitChange.js';
import { Header } from '../../../components/layout/Header.jsx';
import { Screen } from '../../../components/layout/Screen.jsx';
import { ConfirmDialog, useConfirmation } from '../../../components/overlay/ConfirmDialog.jsx';
import { Notice } from '../../../components/status/Notice.jsx';
import { QueryView } from '../../../components/status/QueryView.jsx';
import { ReadOnlyNotice } from '../../../components/status/ReadOnlyNotice.jsx';
import { useEquipmentItems, useGetEquipmentQuery } from '../../../data/equipment/equipmentApi.js';
import { useEntitlement } from '../../../data/subscription/subscriptionApi.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { useLocationText } from '../equipmentTexts.js';
import { RulesSection } from '../rules/RulesSection.jsx';
import { HistorySection } from './HistorySection.jsx';
import { HolderOverview, HolderTotals } from './HolderOverview.jsx';
import { ItemActions } from './ItemActions.jsx';
import { ItemFacts } from './ItemFacts.jsx';
import { PredecessorsSection } from './PredecessorsSection.jsx';
import { RemindersSection } from './RemindersSection.jsx';
import { UsageChart } from './UsageChart.jsx';
import { WearOverview } from './WearOverview.jsx';

const MAX_HEADER_NAME_LENGTH = 14;

function BikeSwitcher({ bikeId }) {
  const navigation = useNavigation();
  const bikes = listActiveBikes(useEquipmentItems());
  if (bikes.every(({ id }) => id === bikeId)) return null;
  return (
    <RadioChips
      isScrollable
      options={bikes.map(({ id, name }) => ({
        value: id,
        label: name,
        icon: id === bikeId && 'bike',
      }))}
      value={bikeId}
      onChange={equipmentId => navigation.replaceParams({ equipmentId })}
    />
  );
}

function DeleteItemButton({ item: { id, name, type } }) {
  const { t } = useTranslation('equipment');
  const submitChange = useSubmitChange();
  const confirmation = useConfirmation(() =>
    submitChange(t('delete.done', { name }), 'equipment.deleteEquipment', id),
  );

  return (
    <>
      <TextButton color="dangerText" label={t('delete.action')} onPress={confirmation.open} />
      <ConfirmDialog
        {...confirmation.dialogProps}
        isDestructive
        title={t('delete.title', { name })}
        message={t('delete.message', { context: type })}
        confirmLabel={t('actions.delete')}
      />
    </>
  );
}

const fitsHeader = ({ name }) => name.length <= MAX_HEADER_NAME_LENGTH;

function getTitle(item, t) {
  if (!item) return t('title');
  return fitsHeader(item) ? item.name : t(`types.${item.type}`);
}

function ItemCaption({ item }) {
  const { t } = useTranslation('equipment');
  const { formatDate } = useFormatter();
  const location = useLocationText()(item);
  const values = { start: formatDate(item.startDate), end: formatDate(item.retiredAtMs), location };
  const unmountedKey = isSpare(item) ? 'onShelf' : 'detail.since';
  const activeKey = location ? 'detail.location' : unmountedKey;
  return (
    <Text variant="small" color="textSecondary">
      {t(item.retired ? 'detail.period' : activeKey, values)}
    </Text>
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
  const isAssembly = item.type === 'bike' || item.type === 'wheelset';
  const hasGauge = !isAssembly || item.wear !== null;
  const overview = listPartTypes(item).length > 0 && <HolderOverview holder={item} />;
  return (
    <>
      {item.type === 'bike' && <BikeSwitcher bikeId={item.id} />}
      {!fitsHeader(item) && (
        <Text role="heading" aria-level={2} variant="title">
          {item.name}
        </Text>
      )}
      {(item.type !== 'bike' || item.retired) && <ItemCaption item={item} />}
      {item.retired && <SuccessorNotice item={item} />}
      {canEdit && <MissingLimitNotice item={item} />}
      {isAssembly && <HolderTotals holder={item} />}
      {isAssembly && overview}
      {(hasGauge || item.activityCount > 0) && (
        <Card>{hasGauge ? <WearOverview item={item} /> : <UsageChart item={item} />}</Card>
      )}
      {canEdit && item.type !== 'bike' && <ItemActions item={item} />}
      {!isAssembly && overview}
      <RulesSection item={item} />
      <RemindersSection item={item} />
      <ItemFacts item={item} />
      <PredecessorsSection item={item} />
      <HistorySection item={item} />
      {canEdit && item.type === 'bike' && <ItemActions item={item} />}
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
        <Header hasBackButton title={getTitle(query.data, t)}>
          {canEdit && query.isSuccess && (
            <IconButton
              icon="pencil-outline"
              label={t('actions.edit')}
              onPress={() => navigation.navigate('EquipmentForm', { equipmentId })}
            />
          )}
        </Header>
      }
    >
      <ReadOnlyNotice />
      <QueryView query={query}>{item => <ItemDetail item={item} />}</QueryView>
    </Screen>
  );
}
