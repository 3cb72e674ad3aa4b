import { Badge } from '../ui/Badge';

export function StatusBadge({ period }) {
  return period.status === 'finalised' ? (
    <Badge label="Finalised" tone="positive" />
  ) : (
    <Badge label="Draft" tone="warning" />
  );
}
