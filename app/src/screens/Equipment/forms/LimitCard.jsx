import { listSuggestedLimitsKm } from '@lapwing/shared/equipment/equipmentTypes.js';
import { WARNING_FRACTION } from '@lapwing/shared/equipment/wear.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card.jsx';
import { Chip, ChipRow } from '../../../components/Chip.jsx';
import { Footnote } from '../../../components/Footnote.jsx';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { useWearText } from '../useWearText.js';
import { UsageFields } from './UsageFields.jsx';

export function LimitCard({ form: { control, setValue } }) {
  const { t } = useTranslation('equipment');
  const { unitSystem } = useFormatter();
  const { formatAmount } = useWearText();
  const [type, limitKm, limitH] = useWatch({ control, name: ['type', 'limitKm', 'limitH'] });
  const formatDistance = distanceKm => formatAmount('distance', distanceKm);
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
        <ChipRow>
          {suggestionsKm.map(suggestionKm => (
            <Chip
              key={suggestionKm}
              role="radio"
              label={formatDistance(suggestionKm)}
              isSelected={suggestionKm === limitKm}
              onPress={() =>
                setValue('limitKm', suggestionKm, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </ChipRow>
      )}
      <Footnote
        icon="bell-outline"
        message={t(amounts ? 'form.warningHint' : 'form.noLimitHint', { amounts })}
      />
    </Card>
  );
}
