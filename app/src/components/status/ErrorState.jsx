import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorText } from '../../i18n/getErrorText.js';
import { Button } from '../controls/Button.jsx';
import { EmptyState } from './EmptyState.jsx';

export function ErrorState({ error, title, message, onRetry, children }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      iconColor="dangerText"
      title={title ?? t('states.loadFailed')}
      message={message ?? getErrorText(error)}
    >
      {onRetry && (
        <Button
          icon="refresh"
          label={t('actions.retry')}
          onPress={() => onRetry()}
          style={styles.button}
        />
      )}
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center', minWidth: 200 } });
