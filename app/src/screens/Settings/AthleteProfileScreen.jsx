import { athleteProfileSchema } from '@lapwing/shared/schemas/athlete.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/content/Footnote.jsx';
import { FormLoader } from '../../components/form/FormLoader.jsx';
import { FormScreen } from '../../components/form/FormScreen.jsx';
import { QuantityField } from '../../components/form/QuantityField.jsx';
import { useZodForm } from '../../components/form/useZodForm.js';
import {
  useGetAthleteProfileQuery,
  useUpdateAthleteProfileMutation,
} from '../../data/settings/athleteApi.js';

const FIELDS = [
  { name: 'maxHr', quantity: 'heartRate', isInteger: true },
  { name: 'restHr', quantity: 'heartRate', isInteger: true },
  { name: 'ftpW', quantity: 'power', isInteger: true },
  { name: 'weightKg', quantity: 'weight' },
];

function ProfileForm({ profile }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const [updateProfile] = useUpdateAthleteProfileMutation();
  const form = useZodForm(athleteProfileSchema, { defaultValues: profile });

  const saveProfile = async (_, changes) => {
    await updateProfile(changes).unwrap();
    navigation.goBack();
  };

  return (
    <FormScreen form={form} title={t('profile.title')} onSubmit={saveProfile}>
      {FIELDS.map(field => (
        <QuantityField
          key={field.name}
          {...field}
          control={form.control}
          label={t(`profile.${field.name}.label`)}
          hint={t(`profile.${field.name}.hint`)}
        />
      ))}
      <Footnote icon="refresh" message={t('recalculation.note')} />
    </FormScreen>
  );
}

export function AthleteProfileScreen() {
  const { t } = useTranslation('settings');
  const profileQuery = useGetAthleteProfileQuery();
  return (
    <FormLoader title={t('profile.title')} query={profileQuery}>
      {profile => <ProfileForm profile={profile} />}
    </FormLoader>
  );
}
