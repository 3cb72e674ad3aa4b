import FileUp from 'lucide-react-native/icons/file-up';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { NoLinesState } from '../lines/NoLinesState';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function NoTransactions({ period, onAdd, onImport }) {
  return (
    <NoLinesState
      period={period}
      icon={ReceiptText}
      pluralNoun="sales or purchases"
      message="Add them one at a time, or bring them all in from your bank’s CSV file."
      onAdd={onAdd}
    >
      <Button label="Import bank statement" icon={FileUp} tone="primary" onPress={onImport} />
    </NoLinesState>
  );
}

/** `selection` comes from `useTransactionFilter`. */
export function NoMatchingTransactions({ selection }) {
  const { appliedFilter, appliedQuery, clearSelection } = selection;
  const subject =
    appliedFilter.id === 'all' ? 'Nothing in this period' : `Nothing under ${appliedFilter.name}`;
  return (
    <EmptyState
      icon={SearchX}
      title="No matches"
      message={
        appliedQuery ? `${subject} matches “${appliedQuery}”.` : `${subject} in this period.`
      }
    >
      <Button label="Show all" tone="primary" onPress={clearSelection} />
    </EmptyState>
  );
}
