import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Card } from '../../components/content/Card.jsx';
import { Text } from '../../components/content/Text.jsx';
import { IconButton } from '../../components/controls/IconButton.jsx';
import { Touchable } from '../../components/controls/Touchable.jsx';
import { removeFromTray } from '../../data/analysis/analysisSlice.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { radii, spacing } from '../../theme/tokens.js';

const MIN_ITEM_WIDTH = 160;

function TrayItem({ entry: { activity, letter, color } }) {
  const { t } = useTranslation('analysis');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { formatDate } = useFormatter();
  const flexBasis = MIN_ITEM_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card style={[styles.item, { flexBasis }]}>
      <Touchable
        onPress={() => navigation.navigate('ActivityDetail', { activityId: activity.id })}
        style={styles.link}
      >
        <View style={[styles.letter, { borderColor: color }]}>
          <Text variant="caption" weight="extraBold" maxFontSizeMultiplier={1.2}>
            {letter}
          </Text>
        </View>
        <View style={styles.texts}>
          <Text variant="small" weight="bold" numberOfLines={2}>
            {activity.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDate(activity.localDate)}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        variant="plain"
        color="textSecondary"
        label={t('compare.remove', { letter, title: activity.title })}
        onPress={() => dispatch(removeFromTray(activity.id))}
      />
    </Card>
  );
}

/** The compared activities, which is also the legend of the chart and the table. */
export function CompareTray({ entries }) {
  return (
    <View style={styles.tray}>
      {entries.map(entry => (
        <TrayItem key={entry.activity.id} entry={entry} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: 10 },
  letter: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
  },
  texts: { flex: 1, paddingVertical: spacing.sm },
});
