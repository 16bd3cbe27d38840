import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Footnote } from '../../components/content/Footnote.jsx';
import { IconTile } from '../../components/content/IconTile.jsx';
import { Text } from '../../components/content/Text.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { BottomSheet } from '../../components/overlay/BottomSheet.jsx';
import { SettingsSteps } from './SettingsSteps.jsx';
import { useRecorderCommands } from './useRecorderCommands.js';

// The states in which the system still shows its own prompt.
const REQUESTABLE_ACCESS = ['undetermined', 'denied'];

/** Says why location is needed and how to allow it. It shows only while `access` is not granted. */
export function LocationAccessSheet({
  isVisible,
  access,
  isRecording = false,
  onTimeOnlyPress,
  onClose,
}) {
  const { t } = useTranslation('record');
  const { requestLocationAccess, openLocationSettings } = useRecorderCommands();
  const isFirstRequest = access === 'undetermined';
  const isRequestable = REQUESTABLE_ACCESS.includes(access);
  const title = t(`location.${access}.title`);
  const stepsKey = access === 'servicesOff' ? 'location.serviceSteps' : 'location.permissionSteps';

  // Apple requires an explanation before its prompt to have one neutral button and no other exit.
  function handleClose() {
    if (isFirstRequest && Platform.OS === 'ios') requestLocationAccess();
    onClose();
  }

  const footer = isFirstRequest ? (
    <Button label={t('location.continue')} onPress={requestLocationAccess} />
  ) : (
    <>
      {isRequestable && (
        <Button
          icon="map-marker-outline"
          label={t('location.request')}
          onPress={requestLocationAccess}
        />
      )}
      <Button
        variant={isRequestable ? 'tonal' : 'primary'}
        icon="cog-outline"
        label={t('openSettings')}
        onPress={openLocationSettings}
      />
      <Button
        variant="tonal"
        icon="timer-outline"
        label={t(isRecording ? 'location.continueTimeOnly' : 'location.recordIndoors')}
        onPress={onTimeOnlyPress}
      />
      <Footnote isCentered message={t(isRecording ? 'location.timeOnlyNote' : 'indoorNote')} />
    </>
  );

  return (
    <BottomSheet
      isVisible={isVisible && access !== 'granted'}
      accessibilityLabel={title}
      headerLeading={
        <IconTile
          size={56}
          icon={isFirstRequest ? 'map-marker-radius-outline' : 'map-marker-off-outline'}
          color={isFirstRequest ? 'accentText' : 'dangerText'}
        />
      }
      footer={footer}
      onClose={handleClose}
    >
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text color="textSecondary">{`${t(`location.${access}.message`)} ${t('location.privacy')}`}</Text>
      {!isRequestable && <SettingsSteps steps={t(stepsKey, { returnObjects: true })} />}
    </BottomSheet>
  );
}
