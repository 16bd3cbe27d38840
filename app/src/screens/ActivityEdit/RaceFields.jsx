import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/controls/SwitchRow.jsx';
import { DurationField } from '../../components/form/DurationField.jsx';

export function RaceFields({ control }) {
  const { t } = useTranslation('views');
  const { field } = useController({ control, name: 'race' });
  return (
    <>
      <SwitchRow
        title={t('race.label')}
        value={Boolean(field.value)}
        onChange={isRace => field.onChange(isRace ? { officialTimeS: null } : null)}
      />
      {field.value && (
        <DurationField
          control={control}
          name="race.officialTimeS"
          label={t('race.officialTime')}
          hint={t('race.officialTimeHint')}
        />
      )}
    </>
  );
}
