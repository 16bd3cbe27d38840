import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/content/IconTile.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { SegmentedControl } from '../../components/controls/SegmentedControl.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { useUndoableChange } from '../../components/overlay/useUndoToast.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { useSourceNames } from './useSourceNames.js';

/** Returns `describePart(name, source)`: the `{icon, color, caption}` of what a source supplies. */
function usePartDescriber({ sport, distanceM, avgHr, avgPowerW, lapCount }) {
  const { t } = useTranslation('sources');
  const { formatQuantity } = useFormatter();
  const { metrics, sports } = useTheme().colors;
  const describeAverage = (quantity, value) =>
    t('average', { value: formatQuantity(quantity, value) });
  return (name, { meanAccuracyM }) =>
    ({
      route: {
        icon: 'map-marker-path',
        color: metrics.speed,
        caption: meanAccuracyM
          ? t('accuracy', { accuracy: formatQuantity('elevation', meanAccuracyM) })
          : formatQuantity('distance', distanceM, { sport }),
      },
      hr: {
        icon: 'heart-pulse',
        color: metrics.heartRate,
        caption: describeAverage('heartRate', avgHr),
      },
      powerW: {
        icon: 'lightning-bolt',
        color: metrics.power,
        caption: describeAverage('power', avgPowerW),
      },
      laps: {
        icon: 'flag-outline',
        color: sports.swim,
        caption: t('lapCount', { count: lapCount }),
      },
    })[name];
}

export function ChoicesSection({ activity, sources, choices }) {
  const { t } = useTranslation('sources');
  const namesById = useSourceNames(sources);
  const describePart = usePartDescriber(activity);
  const { applyChange } = useUndoableChange();

  function renderChoice({ name, sourceId, optionIds }) {
    const part = t(`parts.${name}`);
    const { icon, color, caption } = describePart(
      name,
      sources.find(({ id }) => id === sourceId),
    );
    const chooseSource = id =>
      id !== sourceId &&
      applyChange(
        t('chosen', { part, name: namesById.get(id).name }),
        'sources.chooseSource',
        activity.id,
        name,
        id,
      );
    const options = optionIds.map(id => ({ value: id, label: namesById.get(id).shortName }));
    return (
      <ListRow
        key={name}
        leading={<IconTile icon={icon} color={color} />}
        title={part}
        caption={caption}
        value={options.length === 1 ? options[0].label : undefined}
        trailing={
          options.length > 1 && (
            <SegmentedControl
              label={part}
              options={options}
              value={sourceId}
              onChange={chooseSource}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <SectionLabel title={t('takenFrom')} />
      <ListCard>{choices.map(renderChoice)}</ListCard>
    </>
  );
}
