import { i18n } from '@lapwing/app/src/i18n/i18n.js';
import { describeServiceStatus, describeSplit } from '@lapwing/app/src/i18n/recordingText.js';
import { useSyncExternalStore } from 'react';
import { PanelButton, PanelText } from '../../panel/controls.jsx';

const useObservedValue = ({ subscribe, getValue }) => useSyncExternalStore(subscribe, getValue);

/** What a phone would show outside the app, say, or do with its motor and screen. */
export function PhoneOutputSection({ coreAdapters, platformAdapters }) {
  const { foregroundService, notificationService, speechService } = coreAdapters;
  const { haptics, keepAwake, locale } = platformAdapters;
  const notifications = useSyncExternalStore(
    notificationService.subscribe,
    notificationService.getNotifications,
  );
  const serviceStatus = useObservedValue(foregroundService.shownStatus);
  const lastSplit = useObservedValue(speechService.splits).at(-1);
  const hapticCount = useObservedValue(haptics.effects).length;
  const isAwake = useObservedValue(keepAwake.isEnabled);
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
      {lastSplit && <PanelText>Spoken: {describeSplit(lastSplit)}</PanelText>}
      <PanelText>{`Haptic effects: ${hapticCount}. Screen kept on: ${isAwake ? 'yes' : 'no'}.`}</PanelText>
    </>
  );
}
