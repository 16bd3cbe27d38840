import { Logo } from '@lapwing/app/src/components/content/Logo.jsx';
import { Text } from '@lapwing/app/src/components/content/Text.jsx';
import { useListView, useSavedViews } from '@lapwing/app/src/data/list/listView.js';
import { useEquipmentBadge } from '@lapwing/app/src/screens/Equipment/WearIndicators.jsx';
import { SyncStatusCard } from '@lapwing/app/src/screens/Sync/SyncStatusCard.jsx';
import { createStyles } from '@lapwing/app/src/theme/createStyles.js';
import { DarkThemeProvider } from '@lapwing/app/src/theme/ThemeProvider.jsx';
import { DEFAULT_SORT } from '@lapwing/shared/list/listQuery.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useWindowLayout } from '../useWindowLayout.js';
import { HOME_ROUTE_NAME, SIDEBAR_LINKS } from './desktopRoutes.js';
import { openSection } from './sectionRouter.js';
import { SidebarLink } from './SidebarLink.jsx';

const SYNC_LINK = { routeName: 'Sync', icon: 'cellphone-link' };

function GroupLabel({ title }) {
  const styles = useStyles();
  if (!useWindowLayout().hasSidebarLabels) return <View style={styles.divider} />;
  return (
    <Text variant="label" color="textSecondary" style={styles.groupLabel}>
      {title}
    </Text>
  );
}

function SidebarContent({ sectionName }) {
  const { t } = useTranslation('desktop');
  const styles = useStyles();
  const navigation = useNavigation();
  const { hasSidebarLabels, sidebarWidth } = useWindowLayout();
  const equipmentBadge = useEquipmentBadge();
  const { setView } = useListView();
  const { views, currentView } = useSavedViews();
  const activeView = sectionName === HOME_ROUTE_NAME ? currentView : undefined;

  function showSection(routeName) {
    // While a saved view is on, Activities is the way back to the whole library.
    if (routeName === HOME_ROUTE_NAME && currentView) setView({ filter: {}, sort: DEFAULT_SORT });
    navigation.dispatch(openSection(routeName));
  }

  const renderLink = ({ routeName, ...linkProps }) => (
    <SidebarLink
      key={routeName}
      {...linkProps}
      label={t(`sections.${routeName}`)}
      badge={routeName === 'Equipment' ? equipmentBadge : null}
      isActive={routeName === sectionName && !activeView}
      onPress={() => showSection(routeName)}
    />
  );

  const renderView = view => (
    <SidebarLink
      key={view.id}
      icon="bookmark-outline"
      label={view.name}
      countedFilter={view.filter}
      isActive={view === activeView}
      onPress={() => {
        setView(view);
        navigation.dispatch(openSection(HOME_ROUTE_NAME));
      }}
    />
  );

  return (
    <View role="navigation" style={[styles.sidebar, { width: sidebarWidth }]}>
      <View style={styles.brand}>
        <Logo size={34} />
        {hasSidebarLabels && <Text variant="title">{t('appName')}</Text>}
      </View>
      <ScrollView contentContainerStyle={styles.links}>
        {SIDEBAR_LINKS.library.map(renderLink)}
        <GroupLabel title={t('tabs.Pro')} />
        {SIDEBAR_LINKS.pro.map(renderLink)}
        {views.length > 0 && <GroupLabel title={t('sidebar.savedViews')} />}
        {views.map(renderView)}
      </ScrollView>
      <View style={[styles.links, styles.footer]}>
        {SIDEBAR_LINKS.footer.map(renderLink)}
        {hasSidebarLabels ? (
          <View style={styles.syncCard}>
            <SyncStatusCard onPress={() => showSection(SYNC_LINK.routeName)} />
          </View>
        ) : (
          renderLink(SYNC_LINK)
        )}
      </View>
    </View>
  );
}

export function Sidebar(props) {
  return (
    <DarkThemeProvider>
      <SidebarContent {...props} />
    </DarkThemeProvider>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  sidebar: { paddingBottom: 10, backgroundColor: colors.surface, colorScheme: 'dark' },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 17, paddingTop: 22 },
  links: { paddingHorizontal: spacing.md, paddingVertical: 2 },
  footer: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
  groupLabel: { marginTop: spacing.xl, marginBottom: spacing.xs, marginLeft: spacing.md },
  divider: { height: 1, margin: spacing.md, backgroundColor: colors.surfaceRaised },
  syncCard: { marginTop: 10 },
}));
