import { getDirection } from '../../lib/import/categorise';
import { formatCents, formatSignedCents } from '../../lib/money';
import {
  formatTransactionType,
  getTransactionTitle,
} from '../../lib/transactions/transaction-text';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { TransactionTile } from './TransactionTile';

export function TransactionRow({ line, ...rowProps }) {
  const { amount, businessUsePercent, gstStatus, gstCents, needsReview } = line;
  const isMoneyIn = getDirection(line) === 'in';
  const businessUseText = businessUsePercent < 100 ? ` · ${businessUsePercent}% business` : '';
  return (
    <ListRow
      leading={<TransactionTile transaction={line} />}
      title={getTransactionTitle(line) + businessUseText}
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
