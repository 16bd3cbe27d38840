import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getSportIcon } from '../../components/activity/SportIcon.jsx';
import { Icon } from '../../components/content/Icon.jsx';
import { Text } from '../../components/content/Text.jsx';
import { Touchable } from '../../components/controls/Touchable.jsx';
import { SpreadRow } from '../../components/layout/SpreadRow.jsx';
import { useRecording } from '../../data/record/recordApi.js';
import { describeProgress } from '../../i18n/recordingText.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { createStyles } from '../../theme/createStyles.js';

/** Above the tab bar while a recording is in progress; leads back to it. */
export function RecordingBar() {
  const { t } = useTranslation('record');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const styles = useStyles();
  const recording = useRecording();
  if (!recording) return null;
  const { status, totals, usesLocation, transition } = recording;
  return (
    <Touchable
      accessibilityHint={t('live.returnHint')}
      onPress={() => navigation.navigate('Record')}
      style={styles.bar}
    >
      <Icon name={getSportIcon(recording)} color="onAccent" />
      <SpreadRow style={styles.texts}>
        <Text weight="bold" color="onAccent" maxFontSizeMultiplier={1.3}>
          {t(`status.${status}`)}
        </Text>
        <Text weight="bold" color="onAccent" isTabular maxFontSizeMultiplier={1.3}>
          {describeProgress(transition ?? { ...totals, usesLocation }, formatter)}
        </Text>
      </SpreadRow>
      <Icon name="chevron-up" color="onAccent" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.accent,
  },
  texts: { flex: 1 },
}));
