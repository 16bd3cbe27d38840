import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/content/Banner.jsx';
import { Footnote } from '../../components/content/Footnote.jsx';
import { ListCard } from '../../components/content/ListRow.jsx';
import { Logo } from '../../components/content/Logo.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { Header } from '../../components/layout/Header.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { showErrorToast } from '../../components/overlay/Toast.jsx';
import { ReadOnlyNotice } from '../../components/status/ReadOnlyNotice.jsx';
import { usePlatformAdapters } from '../../data/dependencies.js';
import { useAttentionEntries } from '../../data/equipment/equipmentApi.js';
import { useEntitlement } from '../../data/subscription/subscriptionApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { EquipmentCard } from '../Equipment/EquipmentCard.jsx';
import { PRO_FEATURES, ProFeatureRow } from './ProFeatureRow.jsx';

function PlanBanner() {
  const { t } = useTranslation('subscription');
  const { formatDate } = useFormatter();
  const { status, trial, expiresAt, isExpiryEstimated, isUnconfirmed } = useEntitlement();
  const planKey = isUnconfirmed ? 'hub.unconfirmed' : `hub.${trial ? 'trial' : status}`;
  const captionKey = isExpiryEstimated ? 'hub.unknownDate' : `${planKey}.caption`;
  return (
    <Banner
      leading={<Logo size={40} />}
      label={t('productName')}
      title={t(`${planKey}.title`)}
      caption={t(captionKey, { date: formatDate(expiresAt) })}
    />
  );
}

function ManageSubscription() {
  const { t } = useTranslation('subscription');
  const { subscriptionSettings } = usePlatformAdapters();
  if (!subscriptionSettings) return <Footnote isCentered message={t('hub.manageOnPhone')} />;
  return (
    <Button
      isCompact
      variant="tonal"
      icon="open-in-new"
      label={t('hub.manage')}
      onPress={() => subscriptionSettings.open().catch(showErrorToast)}
    />
  );
}

export function ProHubScreen({ navigation }) {
  const { t } = useTranslation('subscription');
  const { canEdit } = useEntitlement();
  const attentionEntries = useAttentionEntries();
  return (
    <Screen header={<Header title={t('tabs.Pro')} />}>
      <PlanBanner />
      <ReadOnlyNotice />
      <ListCard>
        {PRO_FEATURES.map(feature => (
          <ProFeatureRow
            key={feature}
            feature={feature}
            onPress={() => navigation.navigate(feature)}
          />
        ))}
      </ListCard>
      {attentionEntries.length > 0 && <SectionLabel title={t('equipment:list.attention')} />}
      {attentionEntries.map(entry => (
        <EquipmentCard key={entry.item.id} entry={entry} />
      ))}
      {canEdit && <ManageSubscription />}
    </Screen>
  );
}
