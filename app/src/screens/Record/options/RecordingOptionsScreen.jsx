import { LIMIT_METRICS } from '@lapwing/shared/schemas/recording.js';
import { xor } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { SportChips } from '../../../components/activity/SportPicker.jsx';
import { Card } from '../../../components/content/Card.jsx';
import { Footnote } from '../../../components/content/Footnote.jsx';
import { LinkRow } from '../../../components/content/LinkRow.jsx';
import { ListCard } from '../../../components/content/ListRow.jsx';
import { Chip, ChipRow } from '../../../components/controls/Chip.jsx';
import { SwitchRow } from '../../../components/controls/SwitchRow.jsx';
import { NavigationBar } from '../../../components/layout/NavigationBar.jsx';
import { Screen } from '../../../components/layout/Screen.jsx';
import { SectionLabel } from '../../../components/layout/SectionLabel.jsx';
import {
  selectRecordSettings,
  setLiveFieldNames,
  updateRecordSettings,
} from '../../../data/record/recordSettingsSlice.js';
import {
  LIVE_FIELDS,
  MAX_FIELD_COUNT,
  useFieldFormat,
  useLiveFieldNames,
} from '../live/liveFields.js';
import { AutoLapRow } from './AutoLapRow.jsx';
import { LimitRow } from './LimitRow.jsx';

function LiveFieldPicker({ sport }) {
  const dispatch = useDispatch();
  const { getFieldLabel } = useFieldFormat(sport);
  const selectedNames = useLiveFieldNames(sport);

  const toggleField = name =>
    dispatch(setLiveFieldNames({ sport, fieldNames: xor(selectedNames, [name]) }));

  return (
    <ChipRow>
      {Object.keys(LIVE_FIELDS).map(name => {
        const index = selectedNames.indexOf(name);
        return (
          <Chip
            key={name}
            role="checkbox"
            label={getFieldLabel(name)}
            icon={index >= 0 ? `numeric-${index + 1}-circle` : 'plus'}
            isSelected={index >= 0}
            isDisabled={index < 0 && selectedNames.length >= MAX_FIELD_COUNT}
            onPress={() => toggleField(name)}
          />
        );
      })}
    </ChipRow>
  );
}

function useSetting(name) {
  const dispatch = useDispatch();
  return {
    value: useSelector(selectRecordSettings)[name],
    onChange: value => dispatch(updateRecordSettings({ [name]: value })),
  };
}

function SettingSwitch({ name }) {
  const { t } = useTranslation('record');
  const setting = useSetting(name);
  return (
    <SwitchRow
      title={t(`options.${name}.title`)}
      caption={t(`options.${name}.caption`)}
      {...setting}
    />
  );
}

export function RecordingOptionsScreen() {
  const { t } = useTranslation('record');
  const [sport, setSport] = useState(useSetting('sport').value);
  return (
    <Screen header={<NavigationBar title={t('options.title')} />}>
      <ListCard>
        <SettingSwitch name="hasAutoPause" />
        <AutoLapRow />
        <SettingSwitch name="hasSpokenSplits" />
        <SettingSwitch name="hasSpokenLaps" />
        <SettingSwitch name="keepsScreenOn" />
      </ListCard>
      <ListCard>
        <LinkRow icon="bluetooth" title={t('sensors:title')} routeName="Sensors" />
      </ListCard>
      <SectionLabel title={t('options.fields')} />
      <SportChips isScrollable sport={sport} onChange={setSport} />
      <ListCard>
        {LIMIT_METRICS.map(metric => (
          <LimitRow key={metric} sport={sport} metric={metric} />
        ))}
      </ListCard>
      <Card>
        <LiveFieldPicker sport={sport} />
        <Footnote message={t('options.fieldsNote', { count: MAX_FIELD_COUNT })} />
      </Card>
    </Screen>
  );
}
