import { createContext, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { animateTo } from '../../theme/animateTo.js';
import { createStyles } from '../../theme/createStyles.js';
import { spacing } from '../../theme/tokens.js';
import { Text } from '../content/Text.jsx';
import { IconButton } from '../controls/IconButton.jsx';
import { ScrollArea } from '../layout/ScrollArea.jsx';
import { Overlay } from './Overlay.jsx';

const ENTRY_OFFSET = 120;
const DISMISS_DRAG_DISTANCE = 80;

/** True in the desktop's window, where a sheet is a dialog in the middle. */
export const AreSheetsCenteredContext = createContext(false);

function SheetPanel({
  isCentered,
  title,
  label,
  headerLeading,
  headerAction,
  footer,
  onClose,
  isScrollable = true,
  scrollViewProps,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const [translateY] = useState(() => new Animated.Value(isCentered ? 0 : ENTRY_OFFSET));
  useEffect(() => animateTo(translateY, 0), [translateY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => translateY.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      animateTo(translateY, 0);
      if (translationY > DISMISS_DRAG_DISTANCE) onClose();
    });

  return (
    <Animated.View
      style={[
        styles.sheet,
        isCentered && styles.centeredSheet,
        !isScrollable && styles.fill,
        { paddingBottom, transform: [{ translateY }] },
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          {!isCentered && <View style={styles.handle} />}
          <View style={styles.header}>
            {headerLeading}
            <View style={styles.titles}>
              {Boolean(label) && (
                <Text variant="label" color="textSecondary" numberOfLines={2}>
                  {label}
                </Text>
              )}
              {Boolean(title) && (
                <Text role="heading" variant="title" numberOfLines={2}>
                  {title}
                </Text>
              )}
            </View>
            {headerAction}
            <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {isScrollable ? (
        <ScrollArea {...scrollViewProps} contentContainerStyle={styles.content}>
          {children}
        </ScrollArea>
      ) : (
        <View style={[styles.content, styles.fill]}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

/**
 * A sheet as high as its children, which scroll. With `isScrollable={false}` it takes the full
 * height, for a child that is a list. The children are mounted only while it is visible.
 */
export function BottomSheet({ isVisible, accessibilityLabel, ...panelProps }) {
  const styles = useStyles();
  const isCentered = useContext(AreSheetsCenteredContext);
  return (
    <Overlay
      isVisible={isVisible}
      label={accessibilityLabel ?? panelProps.title}
      onClose={panelProps.onClose}
      style={[styles.overlay, isCentered && styles.centeredOverlay]}
    >
      <SheetPanel {...panelProps} isCentered={isCentered} />
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  overlay: { justifyContent: 'flex-end', alignItems: 'center' },
  centeredOverlay: {
    justifyContent: 'center',
    paddingTop: spacing.xxxl,
    paddingBottom: spacing.xxxl,
    paddingHorizontal: spacing.lg,
  },
  centeredSheet: { paddingTop: spacing.sm, borderRadius: radii.sheet },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  titles: { flex: 1, paddingVertical: spacing.xxs },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm,
  },
  footer: { gap: 10, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
