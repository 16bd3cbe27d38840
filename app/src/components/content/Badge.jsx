import { StyleSheet, View } from 'react-native';
import { getToneColors } from '../../theme/colors.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { radii, spacing } from '../../theme/tokens.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

/** A state in one or two words. `tone` is "neutral", "accent", "success", "warning" or "danger". */
export function Badge({ label, icon, tone = 'neutral', style }) {
  const { text, container } = getToneColors(useTheme().colors, tone);
  return (
    <View style={[styles.badge, { backgroundColor: container }, style]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text
        variant="caption"
        weight="bold"
        color={text}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
