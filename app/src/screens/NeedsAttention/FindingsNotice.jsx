import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Notice } from '../../components/status/Notice.jsx';
import { useCountAttentionItemsQuery } from '../../data/repair/repairApi.js';
import { useAttentionTexts } from './ProposalPreviews.jsx';

/** Says how many items of Needs attention concern what an import's `files` added. */
export function FindingsNotice({ files }) {
  const t = useAttentionTexts();
  const { navigate } = useNavigation();
  const activityIds = useMemo(
    () =>
      files
        .filter(({ status }) => status === 'imported')
        .flatMap(({ activities }) => activities.map(({ id }) => id)),
    [files],
  );
  const { data } = useCountAttentionItemsQuery(activityIds, { skip: activityIds.length === 0 });
  if (!data?.count) return null;
  return (
    <Notice
      tone="warning"
      icon="wrench-outline"
      message={t('found', { count: data.count })}
      actionLabel={t('review')}
      onActionPress={() => navigate('NeedsAttention')}
    />
  );
}
