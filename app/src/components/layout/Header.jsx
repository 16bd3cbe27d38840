import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { HEADER_HEIGHT, MIN_REGULAR_WIDTH, spacing } from '../../theme/tokens.js';
import { Text } from '../content/Text.jsx';
import { BackButton } from './BackButton.jsx';

/** A large title with the actions in `children` at its right. */
export function Header({ title, hasBackButton = false, children }) {
  // On a small phone the large title would push the actions onto a second line.
  const variant = useWindowDimensions().width < MIN_REGULAR_WIDTH ? 'title' : 'headline';
  return (
    <View style={styles.header}>
      <View style={styles.group}>
        {hasBackButton && <BackButton />}
        <Text role="heading" variant={variant} numberOfLines={2} style={styles.title}>
          {title}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xxs,
    paddingHorizontal: spacing.lg,
  },
  group: {
    minHeight: HEADER_HEIGHT,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
