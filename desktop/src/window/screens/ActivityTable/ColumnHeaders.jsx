import { Icon } from '@lapwing/app/src/components/content/Icon.jsx';
import { Text } from '@lapwing/app/src/components/content/Text.jsx';
import { Touchable } from '@lapwing/app/src/components/controls/Touchable.jsx';
import { listSortDirections, useListView } from '@lapwing/app/src/data/list/listView.js';
import { useFormatter } from '@lapwing/app/src/i18n/useFormatter.js';
import { createStyles } from '@lapwing/app/src/theme/createStyles.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCellStyle, ROW_PADDING } from './columns.js';

const DIRECTIONS = {
  asc: { ariaSort: 'ascending', icon: 'arrow-up' },
  desc: { ariaSort: 'descending', icon: 'arrow-down' },
};

function ColumnHeader({ column }) {
  const { t } = useTranslation('desktop');
  const styles = useStyles();
  const { getUnit } = useFormatter();
  const { sort, setView } = useListView();
  const { field } = column;
  const direction = sort.field === field ? sort.direction : null;
  const nextDirection = listSortDirections(field).find(candidate => candidate !== direction);
  const label = field === 'distanceM' ? getUnit('distance').label : t(`table.headers.${field}`);
  return (
    <View
      role="columnheader"
      aria-sort={DIRECTIONS[direction]?.ariaSort}
      style={getCellStyle(column)}
    >
      <Touchable
        aria-label={t('table.sortBy', { field: t(`list:fields.${field}`) })}
        onPress={() => setView({ sort: { field, direction: nextDirection } })}
        style={[styles.button, column.isNumeric ? styles.numericButton : styles.textButton]}
      >
        <Text
          variant="caption"
          weight="semiBold"
          color={direction ? 'accentText' : 'textSecondary'}
          style={styles.label}
        >
          {label}
        </Text>
        {direction && <Icon name={DIRECTIONS[direction].icon} size={14} color="accentText" />}
      </Touchable>
    </View>
  );
}

export const ColumnHeaders = memo(function ColumnHeaders({ columns }) {
  const styles = useStyles();
  return (
    <View role="row" style={styles.row}>
      {columns.map(column => (
        <ColumnHeader key={column.field} column={column} />
      ))}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    paddingHorizontal: ROW_PADDING,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  button: { flex: 1, minWidth: 0, flexDirection: 'row', alignItems: 'center', gap: 1 },
  textButton: { justifyContent: 'flex-start' },
  numericButton: { justifyContent: 'flex-end' },
  label: { flexShrink: 0 },
}));
