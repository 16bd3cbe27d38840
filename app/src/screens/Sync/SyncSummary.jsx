import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/content/Card.jsx';
import { IconTile } from '../../components/content/IconTile.jsx';
import { Text } from '../../components/content/Text.jsx';
import { ProgressBar } from '../../components/progress/ProgressBar.jsx';
import { spacing } from '../../theme/tokens.js';

export function SyncSummary({
  summary: { icon, color, title, caption, message, fraction },
  children,
}) {
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={icon} color={color} size={48} />
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} aria-live="polite" variant="title">
            {title}
          </Text>
          {Boolean(caption) && (
            <Text variant="small" color="textSecondary" isTabular>
              {caption}
            </Text>
          )}
        </View>
      </View>
      {fraction !== null && <ProgressBar fraction={fraction} label={title} />}
      <Text color="textSecondary">{message}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
