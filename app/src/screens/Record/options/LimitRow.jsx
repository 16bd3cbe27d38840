import { limitSchema } from '@lapwing/shared/schemas/recording.js';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Footnote } from '../../../components/content/Footnote.jsx';
import { ListRow } from '../../../components/content/ListRow.jsx';
import { FormSheet } from '../../../components/form/FormSheet.jsx';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { selectRecordSettings, setLimit } from '../../../data/record/recordSettingsSlice.js';
import { getMetricName } from '../../../i18n/workoutText.js';
import { RangeFields } from '../../Workouts/RangeFields.jsx';
import { useWorkoutFormat } from '../../Workouts/useWorkoutFormat.js';

function LimitSheet({ limit, title, onClose }) {
  const { t } = useTranslation('record');
  const dispatch = useDispatch();
  const form = useZodForm(limitSchema, { defaultValues: limit });
  return (
    <FormSheet
      form={form}
      title={title}
      onSubmit={values => dispatch(setLimit(values))}
      onClose={onClose}
    >
      <RangeFields control={form.control} metric={limit.metric} sport={limit.sport} />
      <Footnote message={t('limits.note')} />
    </FormSheet>
  );
}

/** The limits of `metric` outside which a recording of `sport` gives an alert. */
export function LimitRow({ sport, metric }) {
  const { t } = useTranslation('record');
  const { formatRange } = useWorkoutFormat(sport);
  const { limits } = useSelector(selectRecordSettings);
  const sheet = useOverlay();
  const limit = limits.find(candidate => candidate.sport === sport && candidate.metric === metric);
  const title = t('limits.title', { name: getMetricName(metric, sport) });
  return (
    <>
      <ListRow
        title={title}
        value={limit ? formatRange(limit) : t('limits.off')}
        onPress={sheet.open}
      />
      {sheet.isVisible && (
        <LimitSheet
          limit={limit ?? { sport, metric, min: null, max: null }}
          title={title}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
