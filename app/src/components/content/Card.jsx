import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles.js';
import { Touchable } from '../controls/Touchable.jsx';

export function Card({ onPress, style, ...viewProps }) {
  const styles = useStyles();
  if (onPress) return <Touchable {...viewProps} onPress={onPress} style={[styles.card, style]} />;
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    justifyContent: 'flex-start',
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    ...shadows.card,
  },
}));
