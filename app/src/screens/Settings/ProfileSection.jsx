import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/content/Card.jsx';
import { Metric, MetricRow } from '../../components/content/Metric.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { RecalculationProgress } from '../../components/progress/RecalculationProgress.jsx';
import { DefaultProfileNotice } from '../../components/status/DefaultProfileNotice.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { useGetAthleteProfileQuery } from '../../data/settings/athleteApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';

function ProfileMetrics({ profile }) {
  const { t } = useTranslation('settings');
  const { formatNumber, formatQuantityParts } = useFormatter();
  const thresholdPower = formatQuantityParts('power', profile.ftpW);
  const weight = formatQuantityParts('weight', profile.weightKg);
  return (
    <MetricRow>
      <Metric caption={t('profile.maxHr.caption')} value={formatNumber(profile.maxHr)} />
      <Metric caption={t('profile.restHr.caption')} value={formatNumber(profile.restHr)} />
      <Metric caption={t('profile.ftpW.caption')} {...thresholdPower} />
      <Metric caption={t('profile.weightKg.label')} {...weight} />
    </MetricRow>
  );
}

export function ProfileSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const profileQuery = useGetAthleteProfileQuery();
  const openProfileForm = () => navigation.navigate('AthleteProfile');
  return (
    <>
      <SectionLabel
        title={t('profile.title')}
        actionLabel={t('actions.edit')}
        onActionPress={openProfileForm}
      />
      <QueryView query={profileQuery}>
        {profile => (
          <Card onPress={openProfileForm}>
            <ProfileMetrics profile={profile} />
          </Card>
        )}
      </QueryView>
      <DefaultProfileNotice />
      <RecalculationProgress />
    </>
  );
}
