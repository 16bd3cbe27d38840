import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DarkThemeProvider } from '../../theme/ThemeProvider.jsx';
import { spacing } from '../../theme/tokens.js';
import { Card } from './Card.jsx';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

const MIN_TEXT_WIDTH = 140;

/** A card that is dark in both themes: `label` above `title` and `caption`, then `trailing`. */
export function Banner({ label, title, caption, leading, trailing, onPress, ...cardProps }) {
  // With less room than this for the texts, `trailing` moves below them.
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  return (
    <DarkThemeProvider>
      <Card {...cardProps} onPress={onPress} style={styles.banner}>
        {leading}
        <View style={styles.content}>
          <View style={[styles.texts, { flexBasis }]}>
            {Boolean(label) && (
              <Text variant="label" color="textSecondary">
                {label}
              </Text>
            )}
            <View style={styles.titleRow}>
              <Text variant="subtitle" weight="extraBold" style={styles.text}>
                {title}
              </Text>
              <Text variant="small" color="textSecondary" style={styles.text}>
                {caption}
              </Text>
            </View>
          </View>
          {trailing}
        </View>
        {onPress && <Icon name="chevron-right" color="textSecondary" />}
      </Card>
    </DarkThemeProvider>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
