import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../../components/content/Icon.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { Touchable } from '../../../components/controls/Touchable.jsx';
import { useHiddenTabBar } from '../../../components/layout/useHiddenTabBar.js';
import { createStyles } from '../../../theme/createStyles.js';
import { DarkThemeProvider } from '../../../theme/ThemeProvider.jsx';
import { MIN_REGULAR_WIDTH, spacing } from '../../../theme/tokens.js';
import { useSelectionActions } from './useSelectionActions.jsx';

function ActionButtons({ actions }) {
  const styles = useStyles();
  const fontSize = useWindowDimensions().width < MIN_REGULAR_WIDTH ? 10 : 11;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom - spacing.sm, spacing.sm);
  return (
    <View role="toolbar" style={[styles.bar, { paddingBottom }]}>
      {actions.map(({ name, label, icon, color, isDisabled, onPress }) => (
        <Touchable key={name} isDisabled={isDisabled} onPress={onPress} style={styles.action}>
          <Icon name={icon} size={24} color={color} />
          <Text
            variant="caption"
            weight="semiBold"
            color={color}
            align="center"
            maxFontSizeMultiplier={1.1}
            style={[styles.label, { fontSize }]}
          >
            {label}
          </Text>
        </Touchable>
      ))}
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
  bar: {
    flexDirection: 'row',
    overflow: 'hidden',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
  },
  action: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingTop: 14 },
  // Seven touch targets fill a small phone, so a long label extends over its neighbours' margins.
  label: {
    alignSelf: 'stretch',
    marginHorizontal: -spacing.md,
    pointerEvents: 'none',
  },
}));
