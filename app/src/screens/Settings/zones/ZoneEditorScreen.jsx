import {
  getZoneSetName,
  isEmptyTimeline,
  resolveZoneSet,
} from '@lapwing/shared/athlete/profileHistory.js';
import { createZoneInputSchema } from '@lapwing/shared/schemas/athlete.js';
import { useNavigation } from '@react-navigation/native';
import { FormLoader } from '../../../components/form/FormLoader.jsx';
import { FormScreen } from '../../../components/form/FormScreen.jsx';
import { useZodForm } from '../../../components/form/useZodForm.js';
import {
  useGetProfileHistoryQuery,
  useSaveZoneSetMutation,
} from '../../../data/settings/athleteApi.js';
import { useToday } from '../../../data/useToday.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { StartDateField } from '../StartDateField.jsx';
import { describeZoneSet, formatZoneSetTitle } from './describeZoneSet.js';
import { EMPTY_BOUNDS, ZoneBoundFields } from './ZoneBoundFields.jsx';

function ZoneForm({ zoneSetKey, history, title }) {
  const navigation = useNavigation();
  const today = useToday();
  const [saveZoneSet] = useSaveZoneSetMutation();
  const timeline = history[getZoneSetName(zoneSetKey)];
  const zoneSet = resolveZoneSet(history, zoneSetKey, today);
  const { bounds } = describeZoneSet(zoneSet, useFormatter());
  const form = useZodForm(createZoneInputSchema({ history, today }, zoneSetKey.metric), {
    defaultValues: {
      bounds: bounds ?? EMPTY_BOUNDS,
      startDate: isEmptyTimeline(timeline) ? null : 'today',
    },
  });

  const saveZones = async (values, changes) => {
    // Storing unchanged bounds would stop them from following the profile.
    if (changes.bounds || zoneSet.isCustom)
      await saveZoneSet({ ...zoneSetKey, ...values }).unwrap();
    navigation.goBack();
  };

  return (
    <FormScreen form={form} title={title} onSubmit={saveZones}>
      <StartDateField control={form.control} timelines={[timeline]} />
      <ZoneBoundFields control={form.control} name="bounds" {...zoneSetKey} />
    </FormScreen>
  );
}

export function ZoneEditorScreen({ route: { params: zoneSetKey } }) {
  const title = formatZoneSetTitle(zoneSetKey, useFormatter());
  return (
    <FormLoader title={title} query={useGetProfileHistoryQuery()}>
      {history => <ZoneForm zoneSetKey={zoneSetKey} history={history} title={title} />}
    </FormLoader>
  );
}
