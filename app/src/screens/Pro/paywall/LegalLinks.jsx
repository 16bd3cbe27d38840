import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/content/Text.jsx';
import { TextButton } from '../../../components/controls/TextButton.jsx';
import { BottomSheet } from '../../../components/overlay/BottomSheet.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { spacing } from '../../../theme/tokens.js';

function LegalLink({ documentName }) {
  const { t } = useTranslation('subscription');
  const sheet = useOverlay();
  const { title, paragraphs } = t(`legal.${documentName}`, { returnObjects: true });
  return (
    <>
      <TextButton label={title} onPress={sheet.open} />
      <BottomSheet isVisible={sheet.isVisible} title={title} onClose={sheet.close}>
        {paragraphs.map(paragraph => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
      </BottomSheet>
    </>
  );
}

export function LegalLinks() {
  return (
    <View style={styles.row}>
      <LegalLink documentName="terms" />
      <LegalLink documentName="privacy" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xl,
    marginVertical: -spacing.sm,
  },
});
