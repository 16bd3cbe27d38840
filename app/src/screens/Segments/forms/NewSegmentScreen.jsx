import { segmentChangesSchema } from '@lapwing/shared/segments/segmentSchemas.js';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../../components/content/Footnote.jsx';
import { FormScreen } from '../../../components/form/FormScreen.jsx';
import { TextField } from '../../../components/form/TextField.jsx';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { useCreateSegmentMutation } from '../../../data/segments/segmentsApi.js';
import { RangeEditor, RangeLoader } from '../../ActivityDetail/range/RangeEditor.jsx';
import { useTrack } from '../../ActivityDetail/track/trackModel.js';

function NewSegmentForm({ onCreated }) {
  const { t } = useTranslation('segments');
  const { activityId, selection } = useTrack();
  const form = useZodForm(segmentChangesSchema, { defaultValues: { name: '' } });
  const [createSegment] = useCreateSegmentMutation();

  async function saveSegment({ name }) {
    const { startS, endS } = selection.getValue();
    onCreated(await createSegment({ activityId, name, startS, endS }).unwrap());
  }

  return (
    <FormScreen form={form} title={t('form.title')} onSubmit={saveSegment}>
      <TextField control={form.control} name="name" label={t('form.name')} />
      <RangeEditor xAxisName="distance" defaultSeriesName="eleM" />
      <Footnote isCentered message={t('repair:range.mapHint')} />
    </FormScreen>
  );
}

export function NewSegmentScreen({ navigation, route }) {
  const { t } = useTranslation('segments');
  const openSegment = ({ id }) => navigation.replace('SegmentDetail', { segmentId: id });
  return (
    <RangeLoader title={t('form.title')} params={route.params} activeBound="startS">
      <NewSegmentForm onCreated={openSegment} />
    </RangeLoader>
  );
}
