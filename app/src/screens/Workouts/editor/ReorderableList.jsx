import { compact } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '../../../components/controls/IconButton.jsx';
import { OptionSheet } from '../../../components/overlay/OptionSheet.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { spacing } from '../../../theme/tokens.js';

const ACTION_ICONS = {
  moveUp: 'arrow-up',
  moveDown: 'arrow-down',
  duplicate: 'content-copy',
  remove: 'trash-can-outline',
};

/** `items` with `newItems` in place of the `count` items from `index`. */
export const spliceItems = (items, index, count, ...newItems) => [
  ...items.slice(0, index),
  ...newItems,
  ...items.slice(index + count),
];

function ReorderableItem({ name, actions, renderContent, onDrop, onLayout }) {
  const { t } = useTranslation('workouts');
  const menu = useOverlay();
  const [translateY] = useState(() => new Animated.Value(0));
  const [isDragging, setIsDragging] = useState(false);
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-spacing.xs, spacing.xs])
    .onStart(() => setIsDragging(true))
    .onUpdate(({ translationY }) => translateY.setValue(translationY))
    .onEnd(({ translationY }) => onDrop(translationY))
    .onFinalize(() => {
      translateY.setValue(0);
      // In a browser, a click follows the end of a drag.
      requestAnimationFrame(() => setIsDragging(false));
    });
  const handle = (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <IconButton
          icon="drag-horizontal-variant"
          variant="plain"
          color="outline"
          label={t('editor.arrange', { name })}
          onPress={() => !isDragging && menu.open()}
        />
      </View>
    </GestureDetector>
  );
  return (
    <Animated.View
      onLayout={onLayout}
      style={[isDragging && styles.dragged, { transform: [{ translateY }] }]}
    >
      {renderContent(handle)}
      <OptionSheet
        isVisible={menu.isVisible}
        title={name}
        options={compact(
          Object.entries(ACTION_ICONS).map(
            ([value, icon]) =>
              actions[value] && {
                value,
                icon,
                label: t(`editor.${value}`),
                isDestructive: value === 'remove',
              },
          ),
        )}
        onSelect={value => actions[value]()}
        onClose={menu.close}
      />
    </Animated.View>
  );
}

/**
 * Renders `renderItem(item, {handle, onChange, onRemove})` for each of `items`. The `handle` drags its
 * item to another index, and opens a menu that does the same when pressed.
 */
export function ReorderableList({ items, getName, renderItem, onChange }) {
  const [heightsByIndex] = useState(() => new Map());

  const moveItem = (index, toIndex) =>
    onChange(spliceItems(spliceItems(items, index, 1), toIndex, 0, items[index]));

  // In a browser, onLayout reports a change of size but not one of position.
  function dropItem(index, offset) {
    const heights = items.map((_, itemIndex) => heightsByIndex.get(itemIndex));
    const middles = heights.map(
      (height, itemIndex) => sum(heights.slice(0, itemIndex)) + height / 2,
    );
    const isAbove = (middle, itemIndex) => itemIndex !== index && middle < middles[index] + offset;
    moveItem(index, middles.filter(isAbove).length);
  }

  return items.map((item, index) => {
    const replaceItem = (...newItems) => onChange(spliceItems(items, index, 1, ...newItems));
    const actions = {
      moveUp: index > 0 && (() => moveItem(index, index - 1)),
      moveDown: index < items.length - 1 && (() => moveItem(index, index + 1)),
      duplicate: () => replaceItem(item, item),
      remove: () => replaceItem(),
    };
    return (
      <ReorderableItem
        key={index}
        name={getName(item)}
        actions={actions}
        renderContent={handle =>
          renderItem(item, { handle, onChange: replaceItem, onRemove: actions.remove })
        }
        onDrop={offset => dropItem(index, offset)}
        onLayout={({ nativeEvent }) => heightsByIndex.set(index, nativeEvent.layout.height)}
      />
    );
  });
}

const styles = StyleSheet.create({ dragged: { zIndex: 1, opacity: 0.85 } });
