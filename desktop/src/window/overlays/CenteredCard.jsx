import { Overlay } from '@lapwing/app/src/components/overlay/Overlay.jsx';
import { createStyles } from '@lapwing/app/src/theme/createStyles.js';
import { View } from 'react-native';

/** A card above the whole window and above any open sheet. */
export function CenteredCard({ label, onClose, children }) {
  const styles = useStyles();
  return (
    <Overlay isVisible label={label} onClose={onClose} style={styles.overlay}>
      <View style={styles.card}>{children}</View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  card: {
    width: '100%',
    maxWidth: 460,
    gap: spacing.md,
    padding: spacing.xxl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
