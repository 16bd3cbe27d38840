import { buildSelectableRoute } from '@lapwing/shared/segments/rangeSelection.js';
import { segmentChangesSchema } from '@lapwing/shared/segments/segmentSchemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../../components/form/FormLoader.jsx';
import { FormScreen } from '../../../components/form/FormScreen.jsx';
import { TextField } from '../../../components/form/TextField.jsx';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { useGetOverviewSeriesQuery } from '../../../data/detail/detailApi.js';
import { useCreateSegmentMutation } from '../../../data/segments/segmentsApi.js';
import { RangePicker } from './RangePicker.jsx';

function NewSegmentForm({ activityId, overview, onCreated }) {
  const { t } = useTranslation('segments');
  const form = useZodForm(segmentChangesSchema, { defaultValues: { name: '' } });
  // `range` holds indexes of `route`, which therefore must not follow a refetch.
  const [route] = useState(() => buildSelectableRoute(overview));
  const [range, setRange] = useState({ startIndex: 0, endIndex: route.t.length - 1 });
  const [createSegment] = useCreateSegmentMutation();

  async function saveSegment({ name }) {
    const [startS, endS] = [route.t[range.startIndex], route.t[range.endIndex]];
    onCreated(await createSegment({ activityId, name, startS, endS }).unwrap());
  }

  return (
    <FormScreen form={form} title={t('form.title')} onSubmit={saveSegment}>
      <TextField control={form.control} name="name" label={t('form.name')} />
      <RangePicker activityId={activityId} route={route} range={range} onChange={setRange} />
    </FormScreen>
  );
}

export function NewSegmentScreen({ navigation, route }) {
  const { t } = useTranslation('segments');
  const { activityId } = route.params;
  const openSegment = ({ id }) => navigation.replace('SegmentDetail', { segmentId: id });
  return (
    <FormLoader title={t('form.title')} query={useGetOverviewSeriesQuery(activityId)}>
      {overview => (
        <NewSegmentForm activityId={activityId} overview={overview} onCreated={openSegment} />
      )}
    </FormLoader>
  );
}
