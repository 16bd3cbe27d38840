import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/content/Badge.jsx';
import { Card } from '../../../components/content/Card.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { spacing } from '../../../theme/tokens.js';

export function NotesCard({ activity: { notes, tags } }) {
  const tagRow = tags.length > 0 && (
    <View style={styles.tags}>
      {tags.map(tag => (
        <Badge key={tag} label={tag} icon="tag-outline" />
      ))}
    </View>
  );
  if (!notes) return tagRow;
  return (
    <Card>
      <Text selectable>{notes}</Text>
      {tagRow}
    </Card>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
