import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles.js';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens.js';
import { Text } from '../content/Text.jsx';
import { TextButton } from '../controls/TextButton.jsx';

export function SectionLabel({
  title,
  caption,
  actionLabel,
  actionAccessibilityLabel,
  onActionPress,
  style,
}) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <Text
        role="heading"
        aria-level={2}
        variant="label"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </Text>
      {Boolean(caption) && (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {caption}
        </Text>
      )}
      {Boolean(actionLabel) && (
        <TextButton
          label={actionLabel}
          aria-label={actionAccessibilityLabel}
          align="right"
          onPress={onActionPress}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The action's touch target extends into the 12-point gaps above and below the label.
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
}));
