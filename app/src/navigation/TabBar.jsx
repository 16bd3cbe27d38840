import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/content/Icon.jsx';
import { Text } from '../components/content/Text.jsx';
import { Touchable } from '../components/controls/Touchable.jsx';
import { useEquipmentBadge } from '../screens/Equipment/WearIndicators.jsx';
import { RecordingBar } from '../screens/Record/RecordingBar.jsx';
import { createStyles } from '../theme/createStyles.js';
import { DarkThemeProvider } from '../theme/ThemeProvider.jsx';
import { spacing } from '../theme/tokens.js';
import { TABS } from './tabs.js';

function TabButton({ tab, badge, isActive, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`tabs.${tab.name}`);
  const color = isActive ? 'text' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={badge ? `${label}, ${badge.label}` : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isActive && styles.activeIndicator]}>
        <Icon name={tab.icon} size={22} color={color} />
        {badge && (
          <View style={styles.badge}>
            <Text variant="caption" weight="bold" color="background" allowFontScaling={false}>
              {badge.count}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="caption"
        weight={isActive ? 'bold' : 'semiBold'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function TabList({ activeIndex, onTabPress }) {
  const equipmentBadge = useEquipmentBadge();
  const styles = useStyles();
  // The labels may reach a little into the bottom inset, which is far taller than the home bar.
  const paddingBottom = Math.max(useSafeAreaInsets().bottom - spacing.sm, spacing.sm);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom }]}>
      {TABS.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isActive={index === activeIndex}
          badge={tab.name === 'Pro' ? equipmentBadge : null}
          onPress={() => onTabPress(index)}
        />
      ))}
    </View>
  );
}

export function TabBar(props) {
  return (
    <>
      <RecordingBar />
      <DarkThemeProvider>
        <TabList {...props} />
      </DarkThemeProvider>
    </>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 9 },
  indicator: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
  activeIndicator: { backgroundColor: colors.accent },
  label: { fontSize: 11 },
  badge: {
    position: 'absolute',
    top: -3,
    left: 32,
    minWidth: 16,
    minHeight: 16,
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.warningText,
  },
}));
