import { StyleSheet, View } from 'react-native';
import { HEADER_HEIGHT, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens.js';
import { Text } from '../content/Text.jsx';
import { BackButton } from './BackButton.jsx';

/** Back (Close with `isModal`), a centred title, and the actions in `children`. */
export function NavigationBar({ title, isModal = false, onBack, children }) {
  return (
    <View style={styles.bar}>
      <View style={styles.actions}>
        <BackButton isClose={isModal} onPress={onBack} />
      </View>
      <View style={styles.title}>
        {Boolean(title) && (
          <Text
            role="heading"
            variant="subtitle"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
  },
  title: { flex: 1 },
  actions: { minWidth: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
});
