import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGetAthleteProfileQuery } from '../../data/settings/athleteApi.js';
import { Notice } from './Notice.jsx';

/** Belongs beside zones and training load. Renders nothing once the athlete has saved a profile. */
export function DefaultProfileNotice() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { data: profile } = useGetAthleteProfileQuery();
  if (!profile?.isDefault) return null;
  return (
    <Notice
      message={t('profile.defaultNotice', { maxHr: profile.maxHr, restHr: profile.restHr })}
      actionLabel={t('profile.setUp')}
      onActionPress={() => navigation.navigate('AthleteProfile')}
    />
  );
}
