import { Badge } from '../ui/Badge';

const NOT_STARTED_BADGE = { label: 'Not started', tone: 'primary' };
const BADGE_BY_STATUS = {
  draft: { label: 'Draft', tone: 'warning' },
  finalised: { label: 'Finalised', tone: 'positive' },
};

/** Returns `{ label, tone }`. `period` is null for a period that has not been created. */
export function getStatusBadge(period) {
  return period ? BADGE_BY_STATUS[period.status] : NOT_STARTED_BADGE;
}

export function StatusBadge({ period }) {
  return <Badge {...getStatusBadge(period)} />;
}
