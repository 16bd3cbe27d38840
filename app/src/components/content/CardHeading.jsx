import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens.js';
import { IconTile } from './IconTile.jsx';
import { Text } from './Text.jsx';

export function CardHeading({ icon, iconColor, title, caption }) {
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} color={iconColor} size={48} />
      <View style={styles.texts}>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" isTabular>
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
