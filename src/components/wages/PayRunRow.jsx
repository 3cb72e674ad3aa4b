import { formatCents } from '../../lib/money';
import { getWithheldCents } from '../../lib/tax/withholding';
import { getInitials } from '../../lib/text';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Tile } from '../ui/Tile';
import { formatPaySettings, formatWithheld } from './pay-run-options';

export function PayRunRow({ line, ...rowProps }) {
  return (
    <ListRow
      leading={<Tile text={getInitials(line.employeeLabel)} />}
      title={line.employeeLabel}
      titleLineLimit={2}
      subtitle={formatPaySettings(line)}
      value={formatCents(line.gross)}
      valueBadge={line.withheldOverride !== null && <Badge label="Edited" tone="warning" />}
      caption={formatWithheld(getWithheldCents(line))}
      {...rowProps}
    />
  );
}
