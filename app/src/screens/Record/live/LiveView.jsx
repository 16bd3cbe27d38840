import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Card } from '../../../components/content/Card.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { IconButton } from '../../../components/controls/IconButton.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { Notice } from '../../../components/status/Notice.jsx';
import { useNeedsScreenOn } from '../../../data/record/recordApi.js';
import { selectRecordSettings } from '../../../data/record/recordSettingsSlice.js';
import { useKeepAwake } from '../../../data/useKeepAwake.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { spacing } from '../../../theme/tokens.js';
import { ValueWithUnit } from '../../Workouts/StepParts.jsx';
import { FinishSheet } from '../finish/FinishSheet.jsx';
import { RemainingCard } from '../../Routes/live/RemainingCard.jsx';
import { LocationAccessSheet } from '../LocationAccessSheet.jsx';
import { useRecorderCommands } from '../useRecorderCommands.js';
import { CompactMetrics } from './CompactMetrics.jsx';
import { DiscardDialog } from './DiscardDialog.jsx';
import { HeartRateZone } from './HeartRateZone.jsx';
import { LargeValue } from './LargeValue.jsx';
import { LegList } from './LegList.jsx';
import { LiveControls, UnlockButton } from './LiveControls.jsx';
import { LiveMap } from './LiveMap.jsx';
import { LiveMetrics } from './LiveMetrics.jsx';
import { NextSportSheet } from './NextSportSheet.jsx';
import { RecordingFrame } from './RecordingFrame.jsx';
import { WorkoutGuidance } from './workout/WorkoutGuidance.jsx';

const ROUTE_FIELD_NAMES = ['distance', 'speed'];

/** In words, what guidance has spoken and still holds, and what it needs. */
function GuidanceNotices({ recording }) {
  const { t } = useTranslation('record');
  const { alerts, workout } = recording.guidance;
  return (
    <>
      {useNeedsScreenOn(recording) && <Notice tone="neutral" message={t('live.screenOn')} />}
      {workout?.step === null && (
        <Notice tone="success" message={t('workouts:live.completeNotice')} />
      )}
      {alerts.map(({ metric, direction }) => (
        <Notice
          key={metric}
          tone="warning"
          message={t(`limits.exceeded.${direction}`, { context: metric })}
        />
      ))}
    </>
  );
}

function LapRow({ recording: { lap, sport, hasDistance } }) {
  const { t } = useTranslation('record');
  const { formatDuration, formatQuantityParts } = useFormatter();
  const distance = formatQuantityParts('distance', lap.distanceM, { sport });
  const speed = formatQuantityParts('speed', lap.avgSpeedMps, { sport });
  return (
    <View accessible style={styles.row}>
      <Text variant="label" color="textSecondary">
        {t('live.lap', { number: lap.number })}
      </Text>
      {hasDistance && <ValueWithUnit {...distance} />}
      <ValueWithUnit value={formatDuration(lap.durationS)} />
      {hasDistance && <ValueWithUnit {...speed} />}
    </View>
  );
}

/** The live view between two legs. */
function TransitionMetrics({ recording }) {
  const { t } = useTranslation('record');
  const legs = [...recording.earlierLegs, recording];
  return (
    <>
      <LargeValue
        caption={t('nextSport.transitionNumber', { number: legs.length })}
        captionVariant="label"
        value={useFormatter().formatDuration(recording.transition.durationS)}
        variants={['timer', 'displayLarge']}
        width={useSafeAreaFrame().width}
        style={styles.timer}
      />
      <LegList legs={legs} />
    </>
  );
}

function HeaderActions({ isLocked, onLockPress }) {
  const { t } = useTranslation('record');
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon="tune-variant"
        label={t('options.title')}
        isDisabled={isLocked}
        onPress={() => navigation.navigate('RecordingOptions')}
      />
      <IconButton
        icon="lock-outline"
        label={t('controls.lock')}
        isDisabled={isLocked}
        onPress={onLockPress}
      />
    </>
  );
}

function LocationLossNotice({ access }) {
  const { t } = useTranslation('record');
  const { continueWithoutLocation } = useRecorderCommands();
  const sheet = useOverlay();
  return (
    <>
      <Notice
        tone="danger"
        message={t('location.lost')}
        actionLabel={t('location.fix')}
        onActionPress={sheet.open}
      />
      <LocationAccessSheet
        isVisible={sheet.isVisible}
        isRecording
        access={access}
        onTimeOnlyPress={continueWithoutLocation}
        onClose={sheet.close}
      />
    </>
  );
}

function LiveValues({ recording, sensorValues, hasRoute }) {
  if (recording.guidance.workout?.step)
    return <WorkoutGuidance recording={recording} sensorValues={sensorValues} />;
  if (hasRoute)
    return (
      <CompactMetrics
        recording={recording}
        sensorValues={sensorValues}
        fieldNames={ROUTE_FIELD_NAMES}
      />
    );
  return (
    <>
      <LiveMetrics recording={recording} sensorValues={sensorValues} />
      <Card style={styles.card}>
        <HeartRateZone hr={sensorValues.hr} sport={recording.sport} />
        <LapRow recording={recording} />
      </Card>
    </>
  );
}

function LiveContent({ recording, gps, sensorValues, isLocked }) {
  if (recording.transition) return <TransitionMetrics recording={recording} />;
  const routeGuidance = recording.usesLocation && recording.guidance.route;
  // A step's target leaves no room for the map.
  const hasMap =
    routeGuidance || (recording.usesLocation && !recording.guidance.workout?.step?.target);
  return (
    <>
      <LiveValues
        recording={recording}
        sensorValues={sensorValues}
        hasRoute={Boolean(routeGuidance)}
      />
      {hasMap && (
        <LiveMap recording={recording} receiverPosition={gps.position} isLocked={isLocked} />
      )}
      {routeGuidance && <RemainingCard guidance={routeGuidance} />}
    </>
  );
}

export function LiveView({ recording, writeErrorCode, gps, sensorValues }) {
  const { usesLocation } = recording;
  const [isLocked, setIsLocked] = useState(false);
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);
  const openNextSport = () => setDialogName('nextSport');
  const { keepsScreenOn } = useSelector(selectRecordSettings);
  useKeepAwake(useIsFocused() && keepsScreenOn);

  const footer = isLocked ? (
    <UnlockButton onUnlock={() => setIsLocked(false)} />
  ) : (
    <LiveControls
      recording={recording}
      onNextSportPress={openNextSport}
      onFinishPress={() => setDialogName('finish')}
    />
  );
  return (
    <RecordingFrame
      recording={recording}
      writeErrorCode={writeErrorCode}
      isLocked={isLocked}
      gpsQuality={usesLocation ? gps.quality : null}
      headerActions={<HeaderActions isLocked={isLocked} onLockPress={() => setIsLocked(true)} />}
      footer={footer}
    >
      {usesLocation && gps.quality === 'off' && <LocationLossNotice access={gps.access} />}
      {!recording.transition && <GuidanceNotices recording={recording} />}
      <LiveContent
        recording={recording}
        gps={gps}
        sensorValues={sensorValues}
        isLocked={isLocked}
      />
      {dialogName === 'finish' && (
        <FinishSheet
          recording={recording}
          onNextSportPress={!recording.transition && openNextSport}
          onDiscardPress={() => setDialogName('discard')}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'nextSport' && <NextSportSheet recording={recording} onClose={closeDialog} />}
      <DiscardDialog isVisible={dialogName === 'discard'} onClose={closeDialog} />
    </RecordingFrame>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  timer: { flexGrow: 1, justifyContent: 'center' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
