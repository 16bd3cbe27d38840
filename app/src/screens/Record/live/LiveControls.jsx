import { isCapturing } from '@lapwing/shared/recording/createRecording.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/content/Icon.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { Button } from '../../../components/controls/Button.jsx';
import { Touchable } from '../../../components/controls/Touchable.jsx';
import { createStyles } from '../../../theme/createStyles.js';
import { useRecorderCommands } from '../useRecorderCommands.js';

const CONTROL_HEIGHT = 68;
// Fits "Resume" at the largest text size.
const MIN_MAIN_BUTTON_WIDTH = 148;
const UNLOCK_DELAY_MS = 800;
const ACTIVATE_ACTIONS = [{ name: 'activate' }];

function SideButton({ icon, label, ...touchableProps }) {
  return (
    <Touchable {...touchableProps} style={useStyles().sideButton}>
      <Icon name={icon} size={22} />
      <Text variant="small" weight="bold" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

export function LiveControls({
  recording: { status, transition },
  onNextSportPress,
  onFinishPress,
}) {
  const { t } = useTranslation('record');
  const styles = useStyles();
  const { startLap, pauseRecording, resumeRecording } = useRecorderCommands();
  const resumeLabel = transition
    ? t('nextSport.start', { context: transition.nextSport })
    : t('controls.resume');
  const [sideButtonProps, mainButtonProps] = isCapturing(status)
    ? [
        { icon: 'flag-variant-outline', label: t('controls.lap'), onPress: startLap },
        { icon: 'pause', label: t('controls.pause'), onPress: pauseRecording },
      ]
    : [
        {
          icon: 'skip-next',
          label: t(transition ? 'nextSport.change' : 'controls.nextSport'),
          onPress: onNextSportPress,
        },
        { icon: 'play', label: resumeLabel, onPress: resumeRecording },
      ];
  return (
    <View style={styles.row}>
      <SideButton {...sideButtonProps} />
      <Button {...mainButtonProps} style={styles.mainButton} />
      <SideButton icon="stop" label={t('controls.finish')} onPress={onFinishPress} />
    </View>
  );
}

export function UnlockButton({ onUnlock }) {
  const { t } = useTranslation('record');
  return (
    <Button
      variant="tonal"
      icon="lock-outline"
      label={t('controls.unlock')}
      delayLongPress={UNLOCK_DELAY_MS}
      onLongPress={onUnlock}
      accessibilityActions={ACTIVATE_ACTIONS}
      onAccessibilityAction={onUnlock}
      style={useStyles().unlockButton}
    />
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm, minHeight: CONTROL_HEIGHT },
  mainButton: { flex: 1.5, minWidth: MIN_MAIN_BUTTON_WIDTH, paddingHorizontal: spacing.sm },
  sideButton: {
    flex: 1,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  unlockButton: { minHeight: CONTROL_HEIGHT },
}));
