import { EQUIPMENT_TYPES } from '@lapwing/shared/equipment/equipmentTypes.js';
import { sortBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/content/Card.jsx';
import { Icon } from '../../../components/content/Icon.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { useIsNarrow } from '../../../components/layout/useIsNarrow.js';
import { createStyles } from '../../../theme/createStyles.js';
import { getStatusColor, PartStatusText, STATUS_ICONS, WearBar } from '../WearIndicators.jsx';

// In characters, for a tile that takes a third or half of a phone's width.
const THIRD_LINE_LENGTH = 10;
const HALF_LINE_LENGTH = 14;
const MAX_NAME_LINE_COUNT = 3;

function PartTile({ part, onPress }) {
  const { t } = useTranslation('equipment');
  const styles = useStyles();
  const { name, status, wear } = part;
  return (
    <Card onPress={onPress} style={[styles.tile, styles[status]]}>
      <View style={styles.tileHeader}>
        <Text variant="small" weight="bold" style={styles.name}>
          {name}
        </Text>
        {status !== 'fine' && (
          <Icon name={STATUS_ICONS[status]} size={16} color={getStatusColor(part)} />
        )}
      </View>
      {wear && (
        <Text variant="title">
          {wear.percent}
          <Text variant="caption" color="textSecondary">
            {t('bike.percentWorn')}
          </Text>
        </Text>
      )}
      <WearBar task={part} height={4} />
      <PartStatusText part={part} />
    </Card>
  );
}

/** As many columns as show each name whole, in a few lines and without breaking a word. */
function countColumns(parts, isNarrow) {
  const fitsLine = lineLength =>
    parts.every(
      ({ name }) =>
        name.length <= lineLength * MAX_NAME_LINE_COUNT &&
        name.split(' ').every(word => word.length <= lineLength),
    );
  if (!isNarrow && fitsLine(THIRD_LINE_LENGTH)) return 3;
  return fitsLine(HALF_LINE_LENGTH) ? 2 : 1;
}

const getTypeRank = ({ type }) => EQUIPMENT_TYPES.indexOf(type);

export function PartGrid({ parts, onPartPress }) {
  const styles = useStyles();
  const width = `${Math.floor(10_000 / countColumns(parts, useIsNarrow())) / 100}%`;
  return (
    <View style={styles.grid}>
      {sortBy(parts, [getTypeRank, part => part.name]).map(part => (
        <View key={part.id} style={[styles.cell, { width }]}>
          <PartTile part={part} onPress={() => onPartPress(part)} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  cell: { padding: spacing.xxs },
  tile: { flexGrow: 1, gap: spacing.xxs, padding: 10, borderRadius: radii.input },
  warning: { borderColor: colors.warning },
  replace: { borderColor: colors.danger },
  tileHeader: { flexGrow: 1, flexDirection: 'row', gap: spacing.xxs },
  name: { flex: 1 },
}));
