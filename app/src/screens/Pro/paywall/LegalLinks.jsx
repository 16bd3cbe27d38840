import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import config from '../../../../config.json';
import { Text } from '../../../components/content/Text.jsx';
import { TextButton } from '../../../components/controls/TextButton.jsx';
import { BottomSheet } from '../../../components/overlay/BottomSheet.jsx';
import { showErrorToast } from '../../../components/overlay/Toast.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { spacing } from '../../../theme/tokens.js';

export function LegalLinks() {
  const { t } = useTranslation('subscription');
  const sheet = useOverlay();
  const { title, paragraphs } = t('legal.terms', { returnObjects: true });
  return (
    <View style={styles.row}>
      <TextButton label={title} onPress={sheet.open} />
      <TextButton
        role="link"
        label={t('legal.privacyPolicy')}
        onPress={() => Linking.openURL(config.privacyPolicyUrl).catch(showErrorToast)}
      />
      <BottomSheet isVisible={sheet.isVisible} title={title} onClose={sheet.close}>
        {paragraphs.map(paragraph => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: spacing.xl,
    marginVertical: -spacing.sm,
  },
});
