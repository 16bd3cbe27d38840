import { Icon } from '@lapwing/app/src/components/content/Icon.jsx';
import { Text } from '@lapwing/app/src/components/content/Text.jsx';
import { Touchable } from '@lapwing/app/src/components/controls/Touchable.jsx';
import { spacing } from '@lapwing/app/src/theme/tokens.js';
import { StyleSheet } from 'react-native';

const NEW_TAB_ATTRIBUTES = { target: '_blank', rel: 'noreferrer' };

export function ExternalLink({ label, url }) {
  return (
    <Touchable role="link" href={url} hrefAttrs={NEW_TAB_ATTRIBUTES} style={styles.link}>
      <Text variant="small" weight="bold" color="accentText">
        {label}
      </Text>
      <Icon name="open-in-new" size={14} color="accentText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
