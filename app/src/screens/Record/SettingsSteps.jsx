import { Badge } from '../../components/content/Badge.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';

/** What to do in the system's settings, as a numbered list. */
export function SettingsSteps({ steps }) {
  return (
    <ListCard>
      {steps.map((step, index) => (
        <ListRow key={step} title={step} leading={<Badge tone="accent" label={index + 1} />} />
      ))}
    </ListCard>
  );
}
