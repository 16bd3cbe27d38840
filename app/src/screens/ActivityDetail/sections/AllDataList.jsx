import { useValueFormat } from '../../../components/activity/useValueFormat.js';
import { ListGroup, ListRow } from '../../../components/content/ListRow.jsx';
import { SectionLabel } from '../../../components/layout/SectionLabel.jsx';
import { QueryView } from '../../../components/status/QueryView.jsx';
import { getTrackKey, useListSeriesStatisticsQuery } from '../../../data/detail/detailApi.js';
import { listExtraRows, listOriginRows, listSeriesRows, listTotalRows } from './allDataRows.js';

function RowGroup({ title, rows }) {
  if (rows.length === 0) return null;
  return (
    <>
      <SectionLabel title={title} />
      <ListGroup>
        {rows.map((row, index) => (
          <ListRow key={index} accessible {...row} />
        ))}
      </ListGroup>
    </>
  );
}

export function AllDataList({ activity }) {
  const format = useValueFormat(activity.sport);
  const { t } = format;
  return (
    <QueryView query={useListSeriesStatisticsQuery(getTrackKey(activity))}>
      {statistics => (
        <>
          <RowGroup title={t('allData.totals')} rows={listTotalRows(activity, format)} />
          <RowGroup
            title={t('allData.series')}
            rows={listSeriesRows(statistics, activity, format)}
          />
          <RowGroup title={t('allData.extras')} rows={listExtraRows(activity, format)} />
          <RowGroup title={t('allData.origin')} rows={listOriginRows(activity, format)} />
        </>
      )}
    </QueryView>
  );
}
