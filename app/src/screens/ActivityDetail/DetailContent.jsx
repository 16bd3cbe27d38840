import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton.jsx';
import { BackButton } from '../../components/layout/BackButton.jsx';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { MAX_COLUMN_WIDTH } from '../../components/layout/Screen.jsx';
import { OptionSheet } from '../../components/overlay/OptionSheet.jsx';
import { useOverlay } from '../../components/overlay/useOverlay.js';
import { createStyles } from '../../theme/createStyles.js';
import { HEADER_HEIGHT, spacing } from '../../theme/tokens.js';
import { FurtherSections, LapSections, OverviewSections } from './sectionGroups.jsx';
import { SummaryActions, SummaryCard, SummaryHeading, SummaryTotals } from './SummaryCard.jsx';
import { ChartCard } from './track/ActivityChart.jsx';
import { useTrack } from './track/trackModel.js';

/** Shows Back and `actions` once the summary has scrolled out of view. */
function TitleBar({ title, actions, onClose }) {
  const { t } = useTranslation('detail');
  const styles = useStyles();
  const menu = useOverlay();
  return (
    <View style={styles.bar}>
      <NavigationBar title={title} onBack={onClose}>
        <IconButton icon="dots-horizontal" label={t('moreActions')} onPress={menu.open} />
      </NavigationBar>
      <OptionSheet
        isVisible={menu.isVisible}
        title={t('moreActions')}
        options={Object.entries(actions).map(([value, { icon, label }]) => ({
          value,
          icon,
          label,
        }))}
        onSelect={name => actions[name].onPress()}
        onClose={menu.close}
      />
    </View>
  );
}

/** Every section of an activity, in one scrolling column. */
export function DetailContent({ activity, actions, onClose }) {
  const styles = useStyles();
  const track = useTrack();
  const [isScrolled, setIsScrolled] = useState(false);
  // The second map and the splits start out of view, so they wait for the first map or a scroll.
  const [isDeferring, setIsDeferring] = useState(track.hasMap);

  function handleScroll({ nativeEvent }) {
    setIsScrolled(nativeEvent.contentOffset.y > HEADER_HEIGHT);
    setIsDeferring(false);
  }

  return (
    <>
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={handleScroll}
        contentContainerStyle={styles.content}
      >
        <SummaryCard
          backButton={!isScrolled && <BackButton onPress={onClose} />}
          mapProps={{ height: 300, onTrackDrawn: () => setIsDeferring(false) }}
        >
          <View style={styles.summary}>
            <SummaryHeading activity={activity} />
            <SummaryTotals activity={activity} />
            <SummaryActions actions={actions} />
          </View>
        </SummaryCard>
        <View style={styles.sections}>
          <OverviewSections activity={activity} isDeferred={isDeferring} />
          {track.metrics.length > 0 && <ChartCard isMapMounted={!isDeferring} />}
          <LapSections activity={activity} isDeferred={isDeferring} />
          <FurtherSections activity={activity} />
        </View>
      </ScrollView>
      {isScrolled && <TitleBar title={activity.title} actions={actions} onClose={onClose} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
  },
  summary: { gap: spacing.md, padding: spacing.lg },
  sections: { gap: spacing.md, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  bar: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.background },
}));
