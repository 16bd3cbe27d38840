import { DATED_VALUE_NAMES, isEmptyTimeline } from '@lapwing/shared/athlete/profileHistory.js';
import { createProfileFormSchema } from '@lapwing/shared/schemas/athlete.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/content/Footnote.jsx';
import { FormLoader } from '../../components/form/FormLoader.jsx';
import { FormScreen } from '../../components/form/FormScreen.jsx';
import { QuantityField } from '../../components/form/QuantityField.jsx';
import { useZodForm } from '../../components/form/useZodForm.js';
import {
  useGetAthleteProfileQuery,
  useGetProfileHistoryQuery,
  useUpdateAthleteProfileMutation,
} from '../../data/settings/athleteApi.js';
import { useToday } from '../../data/useToday.js';
import { getValueQuantity } from './history/describeTimeline.js';
import { StartDateField } from './StartDateField.jsx';

function ProfileForm({ profile, history }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const today = useToday();
  const [updateProfile] = useUpdateAthleteProfileMutation();
  const form = useZodForm(createProfileFormSchema(today), {
    defaultValues: { ...profile, startDate: 'today' },
  });
  const { control, formState } = form;
  const changedNames = DATED_VALUE_NAMES.filter(name => formState.dirtyFields[name]);
  const isAddedValue = name =>
    !profile.isDefault && changedNames.includes(name) && isEmptyTimeline(history[name]);

  const saveProfile = async (_, changes) => {
    await updateProfile(changes).unwrap();
    navigation.goBack();
  };

  return (
    <FormScreen form={form} title={t('profile.title')} onSubmit={saveProfile}>
      {!profile.isDefault && (
        <StartDateField control={control} timelines={changedNames.map(name => history[name])} />
      )}
      {DATED_VALUE_NAMES.map(name => (
        <QuantityField
          key={name}
          isInteger
          control={control}
          name={name}
          quantity={getValueQuantity(name)}
          label={t(`profile.${name}.label`)}
          hint={isAddedValue(name) ? t('start.firstValue') : t(`profile.${name}.hint`)}
        />
      ))}
      <QuantityField
        control={control}
        name="weightKg"
        quantity="weight"
        label={t('profile.weightKg.label')}
        hint={t('profile.weightKg.hint')}
      />
      {profile.isDefault && <Footnote icon="refresh" message={t('start.firstProfile')} />}
    </FormScreen>
  );
}

export function AthleteProfileScreen() {
  const { t } = useTranslation('settings');
  const profileQuery = useGetAthleteProfileQuery();
  const historyQuery = useGetProfileHistoryQuery();
  const history = historyQuery.data;
  return (
    <FormLoader title={t('profile.title')} query={history ? profileQuery : historyQuery}>
      {profile => <ProfileForm profile={profile} history={history} />}
    </FormLoader>
  );
}
