import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SportIcon } from '../../components/activity/SportIcon.jsx';
import { Card } from '../../components/content/Card.jsx';
import { ListRow } from '../../components/content/ListRow.jsx';
import { Text } from '../../components/content/Text.jsx';
import { SpreadRow } from '../../components/layout/SpreadRow.jsx';
import { getSportLabel } from '../../i18n/getSportLabel.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { createStyles } from '../../theme/createStyles.js';

const TILE_SIZE = 40;

function Transition({ number, durationS }) {
  const { t } = useTranslation('views');
  const styles = useStyles();
  const { formatDuration } = useFormatter();
  return (
    <View accessible style={styles.transition}>
      <View style={styles.rail}>
        <View style={styles.line} />
        <View style={styles.node} />
      </View>
      <SpreadRow style={styles.transitionTexts}>
        <Text variant="small" color="textSecondary">
          {t('multisport.transition', { number })}
        </Text>
        <Text variant="small" weight="bold" isTabular>
          {formatDuration(durationS)}
        </Text>
      </SpreadRow>
    </View>
  );
}

/** The legs with their elapsed times, which with the transitions add up to the overall time. */
export function LegList({ legs, onOpen }) {
  const { t } = useTranslation('views');
  const styles = useStyles();
  const { formatDuration, formatQuantity } = useFormatter();
  const describeLeg = ({ sport, distanceM, avgSpeedMps }) =>
    distanceM > 0 &&
    `${formatQuantity('distance', distanceM, { sport })} · ${formatQuantity('speed', avgSpeedMps, { sport })}`;
  return (
    <Card style={styles.card}>
      {legs.map((leg, index) => (
        <Fragment key={leg.id}>
          {leg.transitionS > 0 && <Transition number={index} durationS={leg.transitionS} />}
          <ListRow
            leading={
              <SportIcon hasTile sport={leg.sport} subSport={leg.subSport} size={TILE_SIZE} />
            }
            title={getSportLabel(leg, t)}
            caption={describeLeg(leg)}
            trailing={
              <Text variant="subtitle" isTabular>
                {formatDuration(leg.elapsedS)}
              </Text>
            }
            onPress={() => onOpen(leg.id)}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { gap: 0, paddingVertical: spacing.xs },
  transition: { flexDirection: 'row', gap: spacing.xxs },
  rail: { width: TILE_SIZE, alignItems: 'center', justifyContent: 'center' },
  line: {
    position: 'absolute',
    top: -spacing.sm,
    bottom: -spacing.sm,
    width: 2,
    backgroundColor: colors.border,
  },
  node: {
    width: 11,
    height: 11,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  transitionTexts: {
    flex: 1,
    paddingVertical: 5,
    paddingLeft: spacing.sm,
    paddingRight: 18,
    borderRadius: spacing.sm,
    backgroundColor: colors.surfaceVariant,
  },
}));
