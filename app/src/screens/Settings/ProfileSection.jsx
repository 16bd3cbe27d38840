import { FTP_NAMES, HEART_RATE_NAMES } from '@lapwing/shared/athlete/profileHistory.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/content/Card.jsx';
import { ListCard } from '../../components/content/ListRow.jsx';
import { Metric, MetricRow } from '../../components/content/Metric.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { RecalculationProgress } from '../../components/progress/JobProgress.jsx';
import { DefaultProfileNotice } from '../../components/status/DefaultProfileNotice.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { useGetAthleteProfileQuery } from '../../data/settings/athleteApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { HistoryRow } from './history/HistoryRow.jsx';

function ProfileMetrics({ profile }) {
  const { t } = useTranslation('settings');
  const { formatNumber, formatQuantityParts } = useFormatter();
  const ftpNames = FTP_NAMES.filter(name => profile[name] !== null);
  const hasOwnFtpRow = ftpNames.length > 1;
  const formatFtp = name => formatQuantityParts('power', profile[name] ?? null);
  const weight = formatQuantityParts('weight', profile.weightKg);
  const style = hasOwnFtpRow && styles.column;
  return (
    <MetricRow style={hasOwnFtpRow && styles.grid}>
      {HEART_RATE_NAMES.map(name => (
        <Metric
          key={name}
          caption={t(`profile.${name}.caption`)}
          value={formatNumber(profile[name])}
          style={style}
        />
      ))}
      {!hasOwnFtpRow && <Metric caption={t('profile.threshold')} {...formatFtp(ftpNames[0])} />}
      <Metric caption={t('profile.weightKg.label')} {...weight} style={style} />
      {hasOwnFtpRow &&
        ftpNames.map(name => (
          <Metric
            key={name}
            caption={t(`profile.${name}.caption`)}
            {...formatFtp(name)}
            style={style}
          />
        ))}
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
          <>
            <Card onPress={openProfileForm}>
              <ProfileMetrics profile={profile} />
            </Card>
            {!profile.isDefault && (
              <ListCard>
                <HistoryRow icon="history" />
              </ListCard>
            )}
          </>
        )}
      </QueryView>
      <DefaultProfileNotice />
      <RecalculationProgress />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { justifyContent: 'flex-start' },
  column: { minWidth: '31%' },
});
