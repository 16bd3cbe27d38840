import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles.js';
import { spacing } from '../../theme/tokens.js';
import { ToastHost } from '../overlay/Toast.jsx';
import { HeaderGradient } from './HeaderGradient.jsx';
import { ScrollArea } from './ScrollArea.jsx';

// On a tablet or in a desktop window, wider rows would be hard to read across.
export const MAX_COLUMN_WIDTH = 760;

/** True where a tab bar below the screen already covers the bottom inset. */
export const HasTabBarContext = createContext(false);

/**
 * A page inside the safe area with a fixed `header` and `footer`. Its children scroll, with the
 * screen margin and a 12-point gap; with `isScrollable={false}` they fill it without margins.
 */
export function Screen({
  header,
  footer,
  isScrollable = true,
  hasGradient = true,
  contentStyle,
  scrollViewProps,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(HasTabBarContext);
  const insetStyle = {
    paddingTop: Math.max(insets.top, spacing.sm),
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, insetStyle]}>
      {hasGradient && <HeaderGradient />}
      <View style={styles.column}>{header}</View>
      {isScrollable ? (
        <ScrollArea
          contentContainerStyle={[styles.column, styles.scrollContent, contentStyle]}
          {...scrollViewProps}
        >
          {children}
        </ScrollArea>
      ) : (
        <View style={[styles.column, styles.fixedContent, contentStyle]}>{children}</View>
      )}
      <ToastHost />
      {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  scrollContent: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  fixedContent: { flex: 1 },
  footer: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
