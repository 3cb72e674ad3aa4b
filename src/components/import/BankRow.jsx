import { formatDate } from '../../lib/dates';
import { getDirection } from '../../lib/import/rules/categorise';
import { formatSignedCents } from '../../lib/money';
import { ListRow } from '../ui/ListRow';

export function toBankRow(transaction) {
  const { date, description, amount } = transaction;
  return { date, description, amountCents: getDirection(transaction) === 'in' ? amount : -amount };
}

/** A statement's `row` of `{ date, description, amountCents }`. `detail` follows its date. */
export function BankRow({ row: { date, description, amountCents }, detail, ...rowProps }) {
  return (
    <ListRow
      title={description || 'No description'}
      subtitle={[formatDate(date), detail].filter(Boolean).join(' · ')}
      value={formatSignedCents(amountCents)}
      valueColor={amountCents > 0 ? 'positive' : 'text'}
      {...rowProps}
    />
  );
}
