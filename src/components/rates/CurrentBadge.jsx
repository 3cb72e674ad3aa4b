import { Badge } from '../ui/Badge';

export function CurrentBadge() {
  return <Badge label="Current" tone="positive" />;
}
