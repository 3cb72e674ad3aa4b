import { getLabel } from '../../lib/bas-labels';
import { formatDate } from '../../lib/dates';
import { formatCents } from '../../lib/money';
import { CodeBadge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';

export function ManualEntryRow({ line, ...rowProps }) {
  return (
    <ListRow
      leading={<CodeBadge code={line.label} />}
      title={getLabel(line.label).name}
      subtitle={line.description || 'Manual entry'}
      value={formatCents(line.amount)}
      caption={formatDate(line.date, 'dayMonth')}
      {...rowProps}
    />
  );
}
