import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../../components/content/Icon.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { Touchable } from '../../../components/controls/Touchable.jsx';
import { useHiddenTabBar } from '../../../components/layout/useHiddenTabBar.js';
import { createStyles } from '../../../theme/createStyles.js';
import { DarkThemeProvider } from '../../../theme/ThemeProvider.jsx';
import { spacing } from '../../../theme/tokens.js';
import { useSelectionActions } from './useSelectionActions.jsx';

function ActionButtons({ actions }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom - spacing.sm, spacing.sm);
  return (
    <View role="toolbar" style={[styles.bar, { paddingBottom }]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.actions}
      >
        {actions.map(({ name, label, icon, color, isDisabled, onPress }) => (
          <Touchable key={name} isDisabled={isDisabled} onPress={onPress} style={styles.action}>
            <Icon name={icon} size={24} color={color} />
            <Text
              variant="caption"
              weight="semiBold"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

/** Takes the place of the tab bar while activities are being selected. */
export function SelectionBar({ selection }) {
  const { actions, dialog } = useSelectionActions(selection);
  const { stopSelecting } = selection;
  useHiddenTabBar(true);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        stopSelecting();
        return true;
      });
      return () => subscription.remove();
    }, [stopSelecting]),
  );
  return (
    <>
      <DarkThemeProvider>
        <ActionButtons actions={actions} />
      </DarkThemeProvider>
      {dialog}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  actions: { flexGrow: 1 },
  bar: { backgroundColor: colors.surface },
  action: {
    flexGrow: 1,
    paddingHorizontal: 2,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: 14,
  },
  label: { fontSize: 11 },
}));
