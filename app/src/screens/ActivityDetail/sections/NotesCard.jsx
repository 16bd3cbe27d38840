import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/content/Badge.jsx';
import { Card } from '../../../components/content/Card.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { spacing } from '../../../theme/tokens.js';

export const hasNotes = ({ notes, tags, rpe }) => Boolean(notes || tags.length > 0 || rpe);

/** The athlete's own notes, perceived effort and tags. */
export function NotesCard({ activity }) {
  const { t } = useTranslation('detail');
  const { notes, tags, rpe } = activity;
  const badgeRow = (tags.length > 0 || rpe !== null) && (
    <View style={styles.badges}>
      {rpe !== null && <Badge label={t('effort', { rpe })} icon="gauge" />}
      {tags.map(tag => (
        <Badge key={tag} label={tag} icon="tag-outline" />
      ))}
    </View>
  );
  if (!notes) return badgeRow;
  return (
    <Card>
      <Text selectable>{notes}</Text>
      {badgeRow}
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
