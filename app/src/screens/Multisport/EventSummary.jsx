import { decodePath } from '@lapwing/shared/paths/pathCodec.js';
import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RaceBadge } from '../../components/activity/RaceBadge.jsx';
import { Metric, MetricRow } from '../../components/content/Metric.jsx';
import { Text } from '../../components/content/Text.jsx';
import { IconButton } from '../../components/controls/IconButton.jsx';
import { BackButton } from '../../components/layout/BackButton.jsx';
import { useIsNarrow } from '../../components/layout/useIsNarrow.js';
import { MapOverlay } from '../../components/map/MapOverlay.jsx';
import { TrackMap } from '../../components/map/TrackMap.jsx';
import { useOverlay } from '../../components/overlay/useOverlay.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { createStyles } from '../../theme/createStyles.js';
import { DarkThemeProvider, useTheme } from '../../theme/ThemeProvider.jsx';

// Keeps the legs clear of the buttons.
const MAP_PADDING = { top: 20, right: 58, bottom: 24, left: 58 };

/** Every leg that has a route, in its sport's colour. */
function LegsMap({ legs, ...mapProps }) {
  const { colors } = useTheme();
  const trackProps = useMemo(() => {
    const tracks = legs.map(({ path }) => decodePath(path ?? ''));
    const joinColumn = name => tracks.flatMap(track => track[name]);
    return {
      track: { lat: joinColumn('lat'), lon: joinColumn('lon'), isBreak: joinColumn('isBreak') },
      colorIndexes: tracks.flatMap(({ lat }, legIndex) => lat.map(() => legIndex)),
      trackColors: legs.map(({ sport }) => colors.sports[sport]),
    };
  }, [legs, colors]);
  return <TrackMap {...mapProps} {...trackProps} />;
}

function TimeBar({ legs }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.timeBar}>
      {legs.map(({ id, sport, elapsedS, transitionS }) => (
        <Fragment key={id}>
          {transitionS > 0 && <View style={[styles.period, { flexGrow: transitionS }]} />}
          <View
            style={[styles.period, { flexGrow: elapsedS, backgroundColor: colors.sports[sport] }]}
          />
        </Fragment>
      ))}
    </View>
  );
}

function EventPanel({
  event: { kind, title, race, legs, overallTimeS, distanceM },
  onExpand,
  children,
}) {
  const { t } = useTranslation('views');
  const styles = useStyles();
  const { formatDate, formatDuration, formatQuantityParts } = useFormatter();
  const [{ startTimeMs, utcOffsetS }] = legs;
  const origin = [
    formatDate(startTimeMs, { style: 'weekdayDateTime', utcOffsetS }),
    legs.find(({ place }) => place)?.place,
  ];
  const distance = formatQuantityParts('distance', distanceM, { fractionDigits: 2 });
  const timeVariant = useIsNarrow() ? 'display' : 'displayLarge';
  return (
    <View style={styles.panel}>
      <View style={styles.backButton}>
        <BackButton />
      </View>
      {legs.some(({ path }) => path) ? (
        <LegsMap legs={legs} label={t('multisport.map')} padding={MAP_PADDING} style={styles.map}>
          <IconButton
            icon="arrow-expand"
            label={t('detail:map.expand')}
            onPress={onExpand}
            style={styles.expandButton}
          />
        </LegsMap>
      ) : (
        <View style={styles.backButtonSpace} />
      )}
      <View style={styles.body}>
        <View>
          <Text variant="caption" color="textSecondary">
            {origin.filter(Boolean).join(' · ')}
          </Text>
          <View style={styles.titleRow}>
            <Text role="heading" variant="title" style={styles.title}>
              {title ?? t(`multisport.kinds.${kind}`)}
            </Text>
            <RaceBadge race={race} />
          </View>
        </View>
        <MetricRow style={styles.metrics}>
          <Metric
            variant={timeVariant}
            caption={t('multisport.overallTime')}
            value={formatDuration(overallTimeS)}
          />
          <Metric
            variant="headline"
            caption={`${t('list:totals.distance')}, ${distance.unit}`}
            value={distance.value}
          />
        </MetricRow>
        <TimeBar legs={legs} />
        {children}
      </View>
    </View>
  );
}

/** The dark card of a multisport event, with `children` at its foot. */
export function EventSummary(panelProps) {
  const fullScreenMap = useOverlay();
  return (
    <>
      <DarkThemeProvider>
        <EventPanel {...panelProps} onExpand={fullScreenMap.open} />
      </DarkThemeProvider>
      {fullScreenMap.isVisible && (
        <MapOverlay
          renderMap={mapProps => <LegsMap {...mapProps} legs={panelProps.event.legs} />}
          onClose={fullScreenMap.close}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  panel: {
    marginHorizontal: -spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  backButton: { position: 'absolute', zIndex: 1, top: 10, left: 10 },
  backButtonSpace: { height: 52 },
  expandButton: { position: 'absolute', top: 10, right: 10 },
  map: { height: 200 },
  body: { gap: 10, padding: spacing.lg, paddingTop: spacing.md },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexShrink: 1 },
  metrics: { alignItems: 'flex-end' },
  timeBar: { flexDirection: 'row', gap: 2, marginBottom: spacing.xs },
  period: {
    height: 10,
    minWidth: 6,
    flexBasis: 0,
    borderRadius: 5,
    backgroundColor: colors.outline,
  },
}));
