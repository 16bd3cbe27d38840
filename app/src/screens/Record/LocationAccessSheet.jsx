import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Badge } from '../../components/content/Badge.jsx';
import { Footnote } from '../../components/content/Footnote.jsx';
import { IconTile } from '../../components/content/IconTile.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { Text } from '../../components/content/Text.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { BottomSheet } from '../../components/overlay/BottomSheet.jsx';
import { useRecorderCommands } from './useRecorderCommands.js';

// The states in which the system still shows its own prompt.
const REQUESTABLE_ACCESS = ['undetermined', 'denied'];

function SettingsSteps({ access }) {
  const { t } = useTranslation('record');
  const stepsKey = access === 'servicesOff' ? 'location.serviceSteps' : 'location.permissionSteps';
  return (
    <ListCard>
      {t(stepsKey, { returnObjects: true }).map((step, index) => (
        <ListRow key={step} title={step} leading={<Badge tone="accent" label={index + 1} />} />
      ))}
    </ListCard>
  );
}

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
      {!isRequestable && <SettingsSteps access={access} />}
    </BottomSheet>
  );
}
