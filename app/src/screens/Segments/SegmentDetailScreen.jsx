import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { ReadOnlyNotice } from '../../components/status/ReadOnlyNotice.jsx';
import { useGetSegmentQuery } from '../../data/segments/segmentsApi.js';
import { useEntitlement } from '../../data/subscription/useEntitlement.js';
import { Leaderboard } from './Leaderboard.jsx';
import { ScanProgress } from './ScanProgress.jsx';
import { SegmentActions } from './SegmentActions.jsx';
import { SegmentSummary } from './SegmentSummary.jsx';

const PAGE_SIZE = 50;

export function SegmentDetailScreen({ route }) {
  const { t } = useTranslation('segments');
  const { canEdit } = useEntitlement();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useGetSegmentQuery({ segmentId: route.params.segmentId, limit });
  return (
    <Screen
      header={
        <NavigationBar title={t('detail.title')}>
          {canEdit && query.data && <SegmentActions segment={query.data} />}
        </NavigationBar>
      }
    >
      <ReadOnlyNotice />
      <QueryView query={query}>
        {segment => (
          <>
            <SegmentSummary segment={segment} />
            <ScanProgress />
            <SectionLabel title={t('detail.leaderboard')} />
            <Leaderboard segment={segment} onShowMore={() => setLimit(limit + PAGE_SIZE)} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
