import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/content/Text.jsx';
import { Button } from '../../../components/controls/Button.jsx';
import { BottomSheet } from '../../../components/overlay/BottomSheet.jsx';
import { EnvironmentSwitch } from '../EnvironmentSwitch.jsx';
import { SportTiles } from '../ready/SportTiles.jsx';
import { useRecorderCommands } from '../useRecorderCommands.js';

const LIKELY_NEXT_SPORTS = { swim: 'ride', run: 'ride' };

/** Ends the current leg, and starts a transition or the next leg. */
export function NextSportSheet({ recording, onClose }) {
  const { t } = useTranslation('record');
  const { startNextLeg, isLoading } = useRecorderCommands();
  const [setup, setSetup] = useState({
    sport: LIKELY_NEXT_SPORTS[recording.sport] ?? 'run',
    isIndoor: recording.isIndoor,
  });
  const changeSetup = changes => setSetup({ ...setup, ...changes });
  const startLeg = hasTransition => startNextLeg({ ...setup, hasTransition }).then(onClose);
  const footer = (
    <>
      <Button
        label={t('nextSport.startTransition')}
        isDisabled={isLoading}
        onPress={() => startLeg(true)}
      />
      <Button
        variant="tonal"
        label={t('nextSport.startNow')}
        isDisabled={isLoading}
        onPress={() => startLeg(false)}
      />
    </>
  );
  return (
    <BottomSheet isVisible title={t('controls.nextSport')} footer={footer} onClose={onClose}>
      <SportTiles {...setup} onChange={changeSetup} />
      <EnvironmentSwitch
        isIndoor={setup.isIndoor}
        onChange={isIndoor => changeSetup({ isIndoor })}
      />
      <Text variant="small" color="textSecondary">
        {t('nextSport.note')}
      </Text>
    </BottomSheet>
  );
}
