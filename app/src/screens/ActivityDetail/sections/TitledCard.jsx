import { Card } from '../../../components/Card.jsx';
import { Text } from '../../../components/Text.jsx';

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
