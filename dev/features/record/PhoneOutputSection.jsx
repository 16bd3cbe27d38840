import { describeCue } from '@lapwing/app/src/i18n/cueText.js';
import { i18n } from '@lapwing/app/src/i18n/i18n.js';
import { describeServiceStatus } from '@lapwing/app/src/i18n/recordingText.js';
import { useObservableValue } from '@lapwing/desktop/window/overlays/useObservableValue.js';
import { useSyncExternalStore } from 'react';
import { PanelButton, PanelText } from '../../panel/controls.jsx';

/** The output of the fake notification, speech, haptics and keep-awake adapters. */
export function PhoneOutputSection({ coreAdapters, platformAdapters }) {
  const { foregroundService, notificationService, speechService } = coreAdapters;
  const { haptics, keepAwake, locale } = platformAdapters;
  const notifications = useSyncExternalStore(
    notificationService.subscribe,
    notificationService.getNotifications,
  );
  const serviceStatus = useObservableValue(foregroundService.shownStatus);
  const lastSplit = useObservableValue(speechService.splits).at(-1);
  const hapticCount = useObservableValue(haptics.effects).length;
  const isAwake = useObservableValue(keepAwake.isEnabled);
  const serviceText = serviceStatus && describeServiceStatus(serviceStatus, locale);
  return (
    <>
      {serviceText && (
        <>
          <PanelText>{`${serviceText.title}: ${serviceText.body}`}</PanelText>
          <PanelButton
            label={`${serviceText.actionTitle} from the notification`}
            onClick={foregroundService.pressAction}
          />
        </>
      )}
      {notifications.map(({ id, messageKey, values }) => (
        <PanelText key={id}>
          <b>{i18n.t(`${messageKey}.title`, values)}</b> {i18n.t(`${messageKey}.body`, values)}
        </PanelText>
      ))}
      {lastSplit && <PanelText>Spoken: {describeCue(lastSplit)}</PanelText>}
      <PanelText>{`Haptic effects: ${hapticCount}. Screen kept on: ${isAwake ? 'yes' : 'no'}.`}</PanelText>
    </>
  );
}
