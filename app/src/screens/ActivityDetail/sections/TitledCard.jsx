import { Card } from '../../../components/content/Card.jsx';
import { Text } from '../../../components/content/Text.jsx';

export function TitledCard({ title, children }) {
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="label" color="textSecondary">
        {title}
      </Text>
      {children}
    </Card>
  );
}
