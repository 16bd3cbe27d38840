import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.jsx';
import { Footnote } from '../../components/Footnote.jsx';
import { Header } from '../../components/Header.jsx';
import { ListCard } from '../../components/ListRow.jsx';
import { Logo } from '../../components/Logo.jsx';
import { Screen } from '../../components/Screen.jsx';
import { SectionLabel } from '../../components/SectionLabel.jsx';
import { useAttentionEntries } from '../../data/equipment/equipmentApi.js';
import { useEntitlement } from '../../data/subscription/useEntitlement.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { EquipmentCard } from '../Equipment/EquipmentCard.jsx';
import { PRO_FEATURES, ProFeatureRow } from './ProFeatureRow.jsx';
import { ReadOnlyNotice } from './ReadOnlyNotice.jsx';

function PlanBanner() {
  const { t } = useTranslation('subscription');
  const { formatDate } = useFormatter();
  const { status, trial, expiresAt } = useEntitlement();
  const planKey = `hub.${trial ? 'trial' : status}`;
  return (
    <Banner
      leading={<Logo size={40} />}
      label={t('productName')}
      title={t(`${planKey}.title`)}
      caption={t(`${planKey}.caption`, { date: formatDate(expiresAt) })}
    />
  );
}

export function ProHubScreen({ navigation }) {
  const { t } = useTranslation('subscription');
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
      <Footnote isCentered message={t('hub.manage')} />
    </Screen>
  );
}
