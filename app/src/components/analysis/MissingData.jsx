import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../content/Card.jsx';
import { Text } from '../content/Text.jsx';
import { Button } from '../controls/Button.jsx';
import { EmptyState } from '../status/EmptyState.jsx';

/** Replaces one section's content, and says what it needs. */
export function MissingDataCard({ message }) {
  return (
    <Card>
      <Text variant="small" color="textSecondary">
        {message}
      </Text>
    </Card>
  );
}

/** Replaces a whole screen's content. `screenKey` is the screen's group of strings. */
export function MissingDataState({ icon, screenKey }) {
  const { t } = useTranslation('analysis');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={icon}
      title={t(`${screenKey}.emptyTitle`)}
      message={t(`${screenKey}.emptyMessage`)}
    >
      <Button label={t('importFile')} onPress={() => navigation.navigate('Import')} />
    </EmptyState>
  );
}
