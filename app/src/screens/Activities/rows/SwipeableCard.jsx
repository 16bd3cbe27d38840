import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { Icon } from '../../../components/content/Icon.jsx';
import { Touchable } from '../../../components/controls/Touchable.jsx';
import { HAS_NATIVE_DRIVER } from '../../../theme/animateTo.js';
import { createStyles } from '../../../theme/createStyles.js';

const DELETE_SWIPE_DISTANCE = 110;

/** A row's card. A swipe to the left deletes and a long press selects; screen readers get both. */
export function SwipeableCard({
  activityId,
  label,
  isSelecting,
  isSelected,
  onOpen,
  onToggle,
  onDelete,
  children,
}) {
  const { t } = useTranslation('list');
  const styles = useStyles();
  const swipeableRef = useRef(null);
  // With a mouse, the end of a swipe is also a press.
  const isSwipingRef = useRef(false);
  const handlePress = isSelecting ? onToggle : onOpen;

  // The list reuses a deleted row's card for another activity.
  useLayoutEffect(() => {
    if (isSwipingRef.current) swipeableRef.current.reset();
    isSwipingRef.current = false;
  }, [activityId]);

  const renderDeleteAction = () => (
    <View style={styles.deleteAction}>
      <Icon name="trash-can-outline" size={24} color="dangerText" />
    </View>
  );
  return (
    <Swipeable
      useNativeAnimations={HAS_NATIVE_DRIVER}
      ref={swipeableRef}
      enabled={!isSelecting}
      rightThreshold={DELETE_SWIPE_DISTANCE}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableOpen={() => onDelete().then(() => swipeableRef.current?.close())}
      containerStyle={styles.container}
    >
      <Touchable
        testID="activity-row"
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isSelected : undefined}
        aria-label={label}
        accessibilityActions={[
          { name: 'select', label: t('selection.select') },
          { name: 'delete', label: t('actions.delete') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          ({ select: onToggle, delete: onDelete })[nativeEvent.actionName]?.()
        }
        onPress={() => isSwipingRef.current || handlePress()}
        onLongPress={() => isSwipingRef.current || onToggle()}
        style={[styles.card, isSelected && styles.selected]}
      >
        {children}
      </Touchable>
    </Swipeable>
  );
}

/** The same card, without gestures. */
export function RowCard(touchableProps) {
  const styles = useStyles();
  return (
    <Touchable testID="activity-row" {...touchableProps} style={[styles.container, styles.card]} />
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  container: { flex: 1, borderRadius: radii.card, ...shadows.card },
  card: {
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  deleteAction: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xxl,
    borderRadius: radii.card,
    backgroundColor: colors.dangerContainer,
  },
}));
