import { Footnote } from '@lapwing/app/src/components/content/Footnote.jsx';
import { Header } from '@lapwing/app/src/components/layout/Header.jsx';
import { Screen } from '@lapwing/app/src/components/layout/Screen.jsx';
import { SectionLabel } from '@lapwing/app/src/components/layout/SectionLabel.jsx';
import { showErrorToast } from '@lapwing/app/src/components/overlay/Toast.jsx';
import { QueryView } from '@lapwing/app/src/components/status/QueryView.jsx';
import {
  useCheckFileSourcesMutation,
  useGetAccountsStatusQuery,
} from '@lapwing/app/src/data/connections/connectionsApi.js';
import { useTranslation } from 'react-i18next';
import { FileSourceList } from './FileSourceList.jsx';
import { ServiceCard } from './ServiceCard.jsx';

export function ConnectionsScreen({ navigation }) {
  const { t } = useTranslation('connections');
  const accountsQuery = useGetAccountsStatusQuery();
  const [checkFileSources] = useCheckFileSourcesMutation();
  return (
    <Screen header={<Header hasBackButton title={t('title')} />}>
      <SectionLabel
        title={t('sources.title', { context: 'device' })}
        actionLabel={t('sources.checkNow')}
        onActionPress={() => checkFileSources().unwrap().catch(showErrorToast)}
      />
      <FileSourceList kind="device" />
      <SectionLabel
        title={t('sources.title', { context: 'directory' })}
        actionLabel={t('sources.addDirectory')}
        onActionPress={() => navigation.navigate('AddDirectory')}
      />
      <FileSourceList kind="directory" />
      <SectionLabel title={t('accounts.title')} />
      <QueryView query={accountsQuery}>
        {({ services, redirectUrl }) =>
          services.map(service => (
            <ServiceCard key={service.id} service={service} redirectUrl={redirectUrl} />
          ))
        }
      </QueryView>
      <Footnote icon="lock-outline" message={t('privacy')} />
    </Screen>
  );
}
