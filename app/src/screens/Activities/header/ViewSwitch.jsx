import { VIEW_TYPES } from '@lapwing/shared/list/listQuery.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton.jsx';
import { useListView } from '../../../data/list/listView.js';
import { createStyles } from '../../../theme/createStyles.js';

const VIEW_ICONS = {
  list: 'format-list-bulleted',
  calendar: 'calendar-month-outline',
  totals: 'poll',
  map: 'map-outline',
};
const SELECTED_PROPS = { variant: 'primary' };
const UNSELECTED_PROPS = { variant: 'plain', color: 'textSecondary' };

export function useViewTitle() {
  const { t } = useTranslation('views');
  const { viewType } = useListView();
  return t(viewType === 'list' ? 'tabs.Activities' : `types.${viewType}`);
}

export function ViewSwitch() {
  const { t } = useTranslation('views');
  const styles = useStyles();
  const { viewType, setView } = useListView();
  return (
    <View role="radiogroup" aria-label={t('label')} style={styles.group}>
      <View style={styles.track} />
      {VIEW_TYPES.map(type => (
        <IconButton
          key={type}
          role="radio"
          aria-checked={type === viewType}
          icon={VIEW_ICONS[type]}
          label={t(`types.${type}`)}
          size={36}
          {...(type === viewType ? SELECTED_PROPS : UNSELECTED_PROPS)}
          onPress={() => setView({ viewType: type })}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  group: { flexDirection: 'row' },
  track: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
