import { getMaxTypedDistanceM } from '@lapwing/shared/schemas/recording.js';
import { useTranslation } from 'react-i18next';
import { QuantityField } from '../../../components/form/QuantityField.jsx';
import { typography } from '../../../theme/tokens.js';

const { fontSize, fontFamily } = typography.headline;

/** Whether only a sensor or the athlete can tell the distance of `leg`. */
export const canTypeDistance = leg =>
  (leg.isIndoor || !leg.hasDistance) && leg.sport !== 'strength';

/** Refuses the `distanceM` at `path` of a zod refinement's value if `durationS` is too short for it. */
export function checkTypedDistance({ sport, distanceM, durationS }, context, path) {
  if (distanceM <= getMaxTypedDistanceM(sport, durationS)) return;
  context.addIssue({ code: 'custom', path, message: 'distance_too_long' });
}

/** Asks for a distance that nothing measured. */
export function DistanceField({ control, name, sport }) {
  const { t } = useTranslation('record');
  return (
    <QuantityField
      control={control}
      name={name}
      quantity="distance"
      sport={sport}
      label={t('fields.distance')}
      hint={t('finishSheet.distanceHint', { context: sport })}
      textStyle={{ fontSize, fontFamily }}
    />
  );
}
