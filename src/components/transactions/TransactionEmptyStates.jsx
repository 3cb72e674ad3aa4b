import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function NoTransactions({ isDraft, onAdd, onImport }) {
  if (!isDraft) {
    return (
      <EmptyState
        icon={ReceiptText}
        title="No sales or purchases"
        message="Reopen this period to add some."
      />
    );
  }
  return (
    <EmptyState
      icon={ReceiptText}
      title="No sales or purchases yet"
      message="Add them one at a time, or bring them all in from your bank’s CSV file."
    >
      <Button label="Add" icon={Plus} onPress={onAdd} />
      <Button label="Import bank statement" icon={FileUp} tone="primary" onPress={onImport} />
    </EmptyState>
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
