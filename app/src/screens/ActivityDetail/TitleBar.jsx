import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton.jsx';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { OptionSheet } from '../../components/overlay/OptionSheet.jsx';
import { useOverlay } from '../../components/overlay/useOverlay.js';
import { createStyles } from '../../theme/createStyles.js';

/** Shows Back and `actions` once the summary has scrolled out of view. */
export function TitleBar({ title, actions, onClose }) {
  const { t } = useTranslation('detail');
  const styles = useStyles();
  const menu = useOverlay();
  return (
    <View style={styles.bar}>
      <NavigationBar title={title} onBack={onClose}>
        <IconButton icon="dots-horizontal" label={t('moreActions')} onPress={menu.open} />
      </NavigationBar>
      <OptionSheet
        isVisible={menu.isVisible}
        title={t('moreActions')}
        options={Object.entries(actions).map(([value, { icon, label }]) => ({
          value,
          icon,
          label,
        }))}
        onSelect={name => actions[name].onPress()}
        onClose={menu.close}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.background },
}));
