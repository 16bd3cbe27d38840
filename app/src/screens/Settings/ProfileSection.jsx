import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.jsx';
import { DefaultProfileNotice } from '../../components/DefaultProfileNotice.jsx';
import { Metric, MetricRow } from '../../components/Metric.jsx';
import { QueryView } from '../../components/QueryView.jsx';
import { RecalculationProgress } from '../../components/RecalculationProgress.jsx';
import { SectionLabel } from '../../components/SectionLabel.jsx';
import { useGetAthleteProfileQuery } from '../../data/settings/athleteApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';

export function ProfileSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { formatNumber, formatQuantityParts } = useFormatter();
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
        {({ maxHr, restHr, ftpW, weightKg }) => (
          <Card onPress={openProfileForm}>
            <MetricRow>
              <Metric caption={t('profile.maxHr.caption')} value={formatNumber(maxHr)} />
              <Metric caption={t('profile.restHr.caption')} value={formatNumber(restHr)} />
              <Metric caption={t('profile.ftpW.caption')} {...formatQuantityParts('power', ftpW)} />
              <Metric
                caption={t('profile.weightKg.label')}
                {...formatQuantityParts('weight', weightKg)}
              />
            </MetricRow>
          </Card>
        )}
      </QueryView>
      <DefaultProfileNotice />
      <RecalculationProgress />
    </>
  );
}
