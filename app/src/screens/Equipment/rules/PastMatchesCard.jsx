import { toUsage } from '@lapwing/shared/equipment/summarizeItem.js';
import { getPrimaryMeasure, MEASURE_FIELDS } from '@lapwing/shared/equipment/wear.js';
import { useTranslation } from 'react-i18next';
import { SportIcon } from '../../../components/activity/SportIcon.jsx';
import { Footnote } from '../../../components/content/Footnote.jsx';
import { ListCard, ListGroup, ListRow } from '../../../components/content/ListRow.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { SwitchField } from '../../../components/form/SwitchField.jsx';
import { BottomSheet } from '../../../components/overlay/BottomSheet.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { useEquipmentItems } from '../../../data/equipment/equipmentApi.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { DarkThemeProvider } from '../../../theme/ThemeProvider.jsx';
import { useWearText } from '../equipmentTexts.js';

function MatchRow({ activity: { title, sport, localDate, distanceM, equipmentIds, state } }) {
  const { t } = useTranslation('equipment');
  const { formatDate, formatQuantity } = useFormatter();
  const names = useEquipmentItems().flatMap(({ id, name }) =>
    equipmentIds.includes(id) ? name : [],
  );
  const captionParts = [
    formatDate(localDate),
    distanceM > 0 && formatQuantity('distance', distanceM, { sport }),
    names.join(', ') || t('record.none'),
  ];
  return (
    <ListRow
      leading={<SportIcon sport={sport} />}
      title={title}
      caption={captionParts.filter(Boolean).join(' · ')}
      value={t(`rules.states.${state}`)}
    />
  );
}

/** A result of previewRules, with the switch `linksPast` for the activities that can be added. */
export function PastMatchesCard({ control, item, preview }) {
  const { t } = useTranslation('equipment');
  const { formatNumber } = useFormatter();
  const { formatAmountParts, formatUsage } = useWearText();
  const sheet = useOverlay();
  const { matchCount: count, linkedCount, linkable, activities } = preview;
  const keptCount = count - linkedCount - linkable.activityCount;
  const nextItem = {
    ...item,
    ...toUsage(linkable, { initialKm: item.usedKm, initialH: item.usedH }),
  };
  const measure = getPrimaryMeasure(nextItem);
  const captionParts = [
    linkedCount > 0 && t('rules.linkedCount', { count: linkedCount, context: item.type }),
    keptCount > 0 && t('rules.keptCount', { count: keptCount }),
  ];
  return (
    <>
      <DarkThemeProvider>
        <ListCard>
          <ListRow
            leading={<Text variant="display">{formatNumber(count)}</Text>}
            title={t('rules.matchCount', { count })}
            caption={captionParts.filter(Boolean).join(' · ')}
            onPress={count > 0 ? sheet.open : undefined}
          />
          {linkable.activityCount > 0 && (
            <SwitchField
              control={control}
              name="linksPast"
              label={t(linkable.activityCount === count ? 'rules.addAll' : 'rules.addOthers', {
                count: linkable.activityCount,
              })}
              caption={t('rules.usageChange', {
                from: formatAmountParts(measure, item[MEASURE_FIELDS[measure].used]).value,
                to: formatUsage(nextItem),
              })}
            />
          )}
        </ListCard>
      </DarkThemeProvider>
      <BottomSheet isVisible={sheet.isVisible} title={t('rules.matches')} onClose={sheet.close}>
        <ListGroup>
          {activities.map(activity => (
            <MatchRow key={activity.id} activity={activity} />
          ))}
        </ListGroup>
        {count > activities.length && (
          <Footnote message={t('record.more', { count: count - activities.length })} />
        )}
      </BottomSheet>
    </>
  );
}
