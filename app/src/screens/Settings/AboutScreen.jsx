import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { Icon } from '../../components/content/Icon.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { Logo } from '../../components/content/Logo.jsx';
import { Text } from '../../components/content/Text.jsx';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { showErrorToast } from '../../components/overlay/Toast.jsx';
import { Notice } from '../../components/status/Notice.jsx';
import { spacing } from '../../theme/tokens.js';
import { LegalLinks } from '../Pro/paywall/LegalLinks.jsx';

const DISCLOSURE_ICONS = {
  placeLookup: 'map-marker-outline',
  billing: 'credit-card-outline',
  sync: 'wifi',
  connections: 'link-variant',
  exports: 'export-variant',
  deviceBackup: 'cellphone-arrow-down',
};

const CREDIT_URLS = {
  openStreetMap: 'https://www.openstreetmap.org/copyright',
  naturalEarth: 'https://www.naturalearthdata.com/',
  geoNames: 'https://www.geonames.org/',
  leaflet: 'https://leafletjs.com/',
  protomaps: 'https://protomaps.com/',
  inter: 'https://rsms.me/inter/',
  materialDesignIcons: 'https://pictogrammers.com/library/mdi/',
};

export function AboutScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<NavigationBar title={t('about.title')} />}>
      <View style={styles.identity}>
        <Logo />
        <Text variant="title">{t('appName')}</Text>
        <Text selectable variant="small" color="textSecondary">
          {t('about.version', { version })}
        </Text>
      </View>
      <SectionLabel title={t('about.disclosuresTitle')} />
      <Notice tone="success" icon="lock-outline" message={t('about.disclosuresIntroduction')} />
      <ListCard>
        {Object.entries(DISCLOSURE_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`about.disclosures.${name}.title`)}
            caption={t(`about.disclosures.${name}.caption`)}
          />
        ))}
      </ListCard>
      <SectionLabel title={t('about.creditsTitle')} />
      <ListCard>
        {Object.entries(CREDIT_URLS).map(([name, url]) => (
          <ListRow
            key={name}
            role="link"
            title={t(`about.credits.${name}.title`)}
            caption={t(`about.credits.${name}.caption`)}
            hasChevron={false}
            trailing={<Icon name="open-in-new" size={16} color="outline" />}
            onPress={() => Linking.openURL(url).catch(showErrorToast)}
          />
        ))}
      </ListCard>
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
});
