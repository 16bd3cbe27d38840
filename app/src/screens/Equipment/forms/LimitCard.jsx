import { listSuggestedLimitsKm } from '@lapwing/shared/equipment/equipmentTypes.js';
import { WARNING_FRACTION } from '@lapwing/shared/equipment/wear.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/content/Card.jsx';
import { Footnote } from '../../../components/content/Footnote.jsx';
import { RadioChips } from '../../../components/controls/RadioChips.jsx';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { useWearText } from '../useWearText.js';
import { UsageFields } from './UsageFields.jsx';

export function LimitCard({ form: { control, setValue } }) {
  const { t } = useTranslation('equipment');
  const { unitSystem } = useFormatter();
  const { formatAmount } = useWearText();
  const [type, limitKm, limitH] = useWatch({ control, name: ['type', 'limitKm', 'limitH'] });
  const suggestionsKm = listSuggestedLimitsKm(type, unitSystem);
  const amounts = Object.entries({ distance: limitKm, time: limitH })
    .filter(([, limit]) => limit > 0)
    .map(([measure, limit]) => formatAmount(measure, limit * WARNING_FRACTION))
    .join(t('reminders.intervalSeparator'));
  return (
    <Card>
      <UsageFields
        control={control}
        namePrefix="limit"
        distanceLabel={t('form.distanceLimit')}
        timeLabel={t('form.timeLimit')}
      />
      {suggestionsKm.length > 0 && (
        <RadioChips
          options={suggestionsKm.map(value => ({ value, label: formatAmount('distance', value) }))}
          value={limitKm}
          onChange={value =>
            setValue('limitKm', value, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      <Footnote
        icon="bell-outline"
        message={t(amounts ? 'form.warningHint' : 'form.noLimitHint', { amounts })}
      />
    </Card>
  );
}
