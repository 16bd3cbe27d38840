import { useObservableValue } from '@lapwing/app/src/data/useObservableValue.js';
import { describeCue } from '@lapwing/app/src/i18n/cueText.js';
import { i18n } from '@lapwing/app/src/i18n/i18n.js';
import { describeServiceStatus } from '@lapwing/app/src/i18n/recordingText.js';
import { useSyncExternalStore } from 'react';
import { PanelButton, PanelText } from '../../panel/controls.jsx';

const SHOWN_CUE_COUNT = 8;

/** The output of the fake notification, speech, haptics and keep-awake adapters. */
export function PhoneOutputSection({ coreAdapters, platformAdapters }) {
  const { foregroundService, notificationService, speechService } = coreAdapters;
  const { haptics, keepAwake, locale } = platformAdapters;
  const notifications = useSyncExternalStore(
    notificationService.subscribe,
    notificationService.getNotifications,
  );
  const scheduledNotifications = useObservableValue(notificationService.scheduledNotifications);
  const serviceStatus = useObservableValue(foregroundService.shownStatus);
  const cues = useObservableValue(speechService.cues);
  const vibrationCount = useObservableValue(coreAdapters.vibrator.pulseCounts).length;
  const hapticCount = useObservableValue(haptics.effects).length;
  const isAwake = useObservableValue(keepAwake.isEnabled);
  const serviceText = serviceStatus && describeServiceStatus(serviceStatus, locale);
  return (
    <>
      {serviceText && (
        <>
          <PanelText>{`${serviceText.title}: ${serviceText.body}`}</PanelText>
          {serviceText.actions.map(({ id, label }, index) => (
            <PanelButton
              key={id}
              label={`${label} from the notification`}
              onClick={() => foregroundService.pressAction(index)}
            />
          ))}
        </>
      )}
      {notifications.map(({ id, messageKey, values }) => (
        <PanelText key={id}>
          <b>{i18n.t(`${messageKey}.title`, values)}</b> {i18n.t(`${messageKey}.body`, values)}
        </PanelText>
      ))}
      {scheduledNotifications.map(({ id, timeMs, messageKey, values }) => (
        <PanelText key={id}>
          {`Scheduled for ${new Date(timeMs).toLocaleString()}: ${i18n.t(`${messageKey}.title`, values)}`}
        </PanelText>
      ))}
      {cues.slice(-SHOWN_CUE_COUNT).map((cue, index) => (
        <PanelText key={index}>Spoken: {describeCue(cue)}</PanelText>
      ))}
      <PanelText>{`Haptic effects: ${hapticCount + vibrationCount}. Screen kept on: ${isAwake ? 'yes' : 'no'}.`}</PanelText>
    </>
  );
}
