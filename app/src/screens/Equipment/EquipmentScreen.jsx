import { groupItems } from '@lapwing/shared/equipment/maintenance.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button.jsx';
import { IconButton } from '../../components/controls/IconButton.jsx';
import { Header } from '../../components/layout/Header.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { ReadOnlyNotice } from '../../components/status/ReadOnlyNotice.jsx';
import { useListEquipmentQuery } from '../../data/equipment/equipmentApi.js';
import { useEntitlement } from '../../data/subscription/subscriptionApi.js';
import { EquipmentCard } from './EquipmentCard.jsx';
import { ForecastDateChips } from './forecast/ForecastDateChips.jsx';
import { ForecastView } from './forecast/ForecastView.jsx';

function Section({ entries, isCollapsed = false, ...labelProps }) {
  if (entries.length === 0) return null;
  return (
    <>
      <SectionLabel {...labelProps} />
      {!isCollapsed && entries.map(entry => <EquipmentCard key={entry.item.id} entry={entry} />)}
    </>
  );
}

function EquipmentSections({ items }) {
  const { t } = useTranslation('equipment');
  const [showsRetired, setShowsRetired] = useState(false);
  const { attention, fine, unlimited, retired } = groupItems(items);
  return (
    <>
      <Section
        entries={attention}
        title={t('list.attention')}
        caption={t('itemCount', { count: attention.length })}
      />
      <Section entries={fine} title={t('list.fine')} />
      <Section entries={unlimited} title={t('list.unlimited')} />
      <Section
        entries={retired}
        isCollapsed={!showsRetired}
        title={t('status.retired')}
        actionLabel={t(showsRetired ? 'list.hideRetired' : 'list.showRetired', {
          count: retired.length,
        })}
        onActionPress={() => setShowsRetired(!showsRetired)}
      />
    </>
  );
}

export function EquipmentScreen({ navigation }) {
  const { t } = useTranslation('equipment');
  const { canEdit } = useEntitlement();
  const query = useListEquipmentQuery();
  const [date, setDate] = useState(null);
  const addProps = {
    icon: 'plus',
    label: t('form.addTitle'),
    onPress: () => navigation.navigate('EquipmentForm'),
  };
  return (
    <Screen
      header={
        <Header hasBackButton title={t('title')}>
          {canEdit && <IconButton variant="primary" {...addProps} />}
        </Header>
      }
    >
      <ReadOnlyNotice />
      <QueryView
        query={query}
        empty={
          <EmptyState
            icon="shoe-sneaker"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          >
            {canEdit && <Button {...addProps} label={t('list.addFirst')} />}
          </EmptyState>
        }
      >
        {items => (
          <>
            <ForecastDateChips date={date} onChange={setDate} />
            {date ? <ForecastView date={date} /> : <EquipmentSections items={items} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
