import { getDirection } from '../../lib/import/rules/categorise';
import { formatCents, formatSignedCents } from '../../lib/money';
import {
  formatBusinessUse,
  formatTransactionType,
  getTransactionTitle,
} from '../../lib/transactions/transaction-text';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { TransactionTile } from './TransactionTile';

export function TransactionRow({ line, ...rowProps }) {
  const { amount, gstStatus, gstCents, needsReview } = line;
  const isMoneyIn = getDirection(line) === 'in';
  return (
    <ListRow
      leading={<TransactionTile transaction={line} />}
      title={getTransactionTitle(line) + formatBusinessUse(line)}
      subtitle={formatTransactionType(line)}
      value={formatSignedCents(isMoneyIn ? amount : -amount)}
      valueColor={isMoneyIn ? 'positive' : 'text'}
      valueBadge={needsReview && <Badge label="To review" tone="warning" />}
      caption={
        !needsReview && (gstStatus === 'taxable' ? `GST ${formatCents(gstCents)}` : 'No GST')
      }
      {...rowProps}
    />
  );
}
