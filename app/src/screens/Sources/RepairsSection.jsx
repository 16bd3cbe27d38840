import { ALL_TIME } from '@lapwing/shared/sources/intervals.js';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/content/IconTile.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { useFormatter } from '../../i18n/useFormatter.js';
import { useSourceChange } from './useSourceChange.js';

const REPAIR_ICONS = { cut: 'crop', split: 'content-cut' };

export function RepairsSection({ activity: { id: activityId, utcOffsetS }, repairs }) {
  const { t } = useTranslation('sources', { keyPrefix: 'repairs' });
  const { formatDate } = useFormatter();
  const applyChange = useSourceChange(activityId);
  const formatTime = timeMs => formatDate(timeMs, { style: 'time', utcOffsetS });

  function describeInterval({ startMs, endMs }) {
    if (startMs === ALL_TIME.startMs) return t('before', { time: formatTime(endMs) });
    if (endMs === ALL_TIME.endMs) return t('after', { time: formatTime(startMs) });
    return t('between', { from: formatTime(startMs), to: formatTime(endMs) });
  }

  return (
    <>
      <SectionLabel title={t('title')} caption={t('originals')} />
      <ListCard>
        {repairs.map(({ id, kind, intervals, boundaryMs }) => (
          <ListRow
            key={id}
            leading={<IconTile icon={REPAIR_ICONS[kind]} color="textSecondary" />}
            title={t(kind)}
            caption={
              intervals?.map(describeInterval).join(' · ') ??
              t('at', { time: formatTime(boundaryMs) })
            }
            trailing={
              <Button
                isCompact
                variant="tonal"
                icon="undo"
                label={t('revert')}
                aria-label={t('revertNamed', { name: t(kind) })}
                onPress={() => applyChange(t('reverted'), 'repair.revertRepair', id)}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}
