import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/content/Text.jsx';
import { Button } from '../../../components/controls/Button.jsx';
import { BottomSheet } from '../../../components/overlay/BottomSheet.jsx';
import { showErrorToast } from '../../../components/overlay/Toast.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { Notice } from '../../../components/status/Notice.jsx';
import { usePlatformAdapters } from '../../../data/dependencies.js';
import { SettingsSteps } from '../SettingsSteps.jsx';

function usePowerRestriction() {
  const { powerSaving } = usePlatformAdapters();
  const [restriction, setRestriction] = useState(null);
  useEffect(() => {
    const readRestriction = () => powerSaving.getRestriction().then(setRestriction, console.error);
    readRestriction();
    return powerSaving.subscribe(readRestriction);
  }, [powerSaving]);
  return restriction;
}

function RestrictionNotice({ restriction }) {
  const { t } = useTranslation('powerSaving');
  const { powerSaving } = usePlatformAdapters();
  const sheet = useOverlay();
  const { notice, title, message, steps } = t(restriction, { returnObjects: true });

  function openSettings() {
    sheet.close();
    powerSaving.openSettings(restriction).catch(showErrorToast);
  }

  return (
    <>
      <Notice tone="warning" message={notice} actionLabel={t('fix')} onActionPress={sheet.open} />
      <BottomSheet
        isVisible={sheet.isVisible}
        title={title}
        footer={
          <Button icon="cog-outline" label={t('record:openSettings')} onPress={openSettings} />
        }
        onClose={sheet.close}
      >
        <Text color="textSecondary">{message}</Text>
        <SettingsSteps steps={steps} />
      </BottomSheet>
    </>
  );
}

/** Warns while one of Android's power settings can end a recording, and leads to that setting. */
export function PowerSavingNotice() {
  const restriction = usePowerRestriction();
  return restriction && <RestrictionNotice restriction={restriction} />;
}
