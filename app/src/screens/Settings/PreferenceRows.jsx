import { UNIT_SYSTEMS } from '@lapwing/shared/calc/units.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ListRow } from '../../components/content/ListRow.jsx';
import { SegmentedControl } from '../../components/controls/SegmentedControl.jsx';
import {
  selectThemeMode,
  selectUnitSystem,
  setThemeMode,
  setUnitSystem,
  THEME_MODES,
} from '../../data/settings/settingsSlice.js';

function ChoiceRow({ name, icon, values, selector, actionCreator }) {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const selectedValue = useSelector(selector);
  const title = t(`${name}.title`);
  return (
    <ListRow
      icon={icon}
      title={title}
      trailing={
        <SegmentedControl
          label={title}
          options={values.map(value => ({ value, label: t(`${name}.${value}`) }))}
          value={selectedValue}
          onChange={value => dispatch(actionCreator(value))}
        />
      }
    />
  );
}

export function PreferenceRows() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        icon="chart-bar"
        title={t('zones.title')}
        value={t('zones.summary')}
        onPress={() => navigation.navigate('Zones')}
      />
      <ChoiceRow
        name="unitSystem"
        icon="ruler"
        values={UNIT_SYSTEMS}
        selector={selectUnitSystem}
        actionCreator={setUnitSystem}
      />
      <ChoiceRow
        name="themeMode"
        icon="theme-light-dark"
        values={THEME_MODES}
        selector={selectThemeMode}
        actionCreator={setThemeMode}
      />
    </>
  );
}
