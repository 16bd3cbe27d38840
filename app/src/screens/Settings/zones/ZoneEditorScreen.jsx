import { ZONE_COUNT } from '@lapwing/shared/constants/training.js';
import { createZoneInputSchema } from '@lapwing/shared/schemas/athlete.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../../components/content/Footnote.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { FormLoader } from '../../../components/form/FormLoader.jsx';
import { FormScreen } from '../../../components/form/FormScreen.jsx';
import { QuantityField } from '../../../components/form/QuantityField.jsx';
import { useZodForm } from '../../../components/form/useZodForm.js';
import {
  useGetAthleteProfileQuery,
  useListZoneSetsQuery,
  useSaveZoneSetMutation,
} from '../../../data/settings/athleteApi.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { describeZoneSet } from './describeZoneSet.js';

const EMPTY_BOUNDS = Array(ZONE_COUNT).fill(null);

function ZoneForm({ zoneSet, profile }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const [saveZoneSet] = useSaveZoneSetMutation();
  const { quantity, metricName, isInteger, bounds } = describeZoneSet(zoneSet, useFormatter());
  const defaultValues = { ...zoneSet, bounds: bounds ?? EMPTY_BOUNDS };
  const form = useZodForm(createZoneInputSchema(profile), { defaultValues });
  const { isDirty } = form.formState;

  const saveZones = async values => {
    // Storing unchanged bounds would stop them from following the profile.
    if (isDirty) await saveZoneSet(values).unwrap();
    navigation.goBack();
  };

  const title = t('zones.editorTitle', {
    sport: t(`sports.${zoneSet.sport}`),
    title: t(`zones.metrics.${metricName}.title`),
  });
  return (
    <FormScreen form={form} title={title} onSubmit={saveZones}>
      <Text color="textSecondary">{t(`zones.metrics.${metricName}.instruction`)}</Text>
      {defaultValues.bounds.map((_, index) => (
        <QuantityField
          key={index}
          control={form.control}
          name={`bounds.${index}`}
          label={t('zones.name', { number: index + 1, name: t(`zoneNames.${index}`) })}
          quantity={quantity}
          sport={zoneSet.sport}
          isInteger={isInteger}
        />
      ))}
      <Footnote icon="refresh" message={t('recalculation.note')} />
    </FormScreen>
  );
}

export function ZoneEditorScreen({ route }) {
  const { t } = useTranslation('settings');
  const zoneSetsQuery = useListZoneSetsQuery();
  const profileQuery = useGetAthleteProfileQuery();
  const profile = profileQuery.data;
  const { sport, metric } = route.params;
  const isEditedSet = zoneSet => zoneSet.sport === sport && zoneSet.metric === metric;
  return (
    <FormLoader title={t('zones.title')} query={profile ? zoneSetsQuery : profileQuery}>
      {zoneSets => <ZoneForm zoneSet={zoneSets.find(isEditedSet)} profile={profile} />}
    </FormLoader>
  );
}
