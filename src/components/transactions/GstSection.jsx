import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { formatCount } from '../../lib/text';
import { LineList } from '../lines/LineList';
import { useLineActions } from '../lines/use-line-actions';
import { ManualEntryLink } from '../manual-entries/ManualEntryLink';
import { useManualEntries } from '../manual-entries/use-manual-entries';
import { LabelTotalsCard } from '../periods/LabelTotalsCard';
import { Banner } from '../ui/Banner';
import { FloatingAddButton } from '../ui/FloatingAddButton';
import { NoMatchingTransactions, NoTransactions } from './TransactionEmptyStates';
import { TransactionRow } from './TransactionRow';
import { TransactionToolbar } from './TransactionToolbar';
import { useTransactionFilter } from './use-transaction-filter';

const LABEL_CODES = ['G1', '1A', '1B'];

export function GstSection({ period, lines }) {
  const navigation = useNavigation();
  const { openLineForm } = useLineActions(period.id);
  const manualEntries = useManualEntries(lines, 'gst');
  const selection = useTransactionFilter(lines.transactions);
  const { matches, isFiltered, isSearchOpen } = selection;
  const { reviewCount } = period.lineTotals;
  const isDraft = period.status === 'draft';
  const hasTransactions = lines.transactions.length > 0;

  function addTransaction() {
    const kind = selection.filter.id === 'purchases' ? 'purchase' : 'sale';
    openLineForm('transactions', { initialLine: { kind } });
  }
  const openImport = () => navigation.navigate('Import', { periodId: period.id });
  const openReview = () => navigation.navigate('ImportReview', { periodId: period.id });

  // A search hides the totals, which would push its matches under the keyboard.
  const header = (
    <>
      {!isSearchOpen && <LabelTotalsCard period={period} codes={LABEL_CODES} />}
      {!isSearchOpen && reviewCount > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message={`${formatCount(reviewCount, 'imported row')} to review`}
          onPress={isDraft ? openReview : undefined}
        />
      )}
      {hasTransactions && (
        <TransactionToolbar selection={selection} onImport={isDraft ? openImport : undefined} />
      )}
    </>
  );
  const emptyState = hasTransactions ? (
    <NoMatchingTransactions selection={selection} />
  ) : (
    <NoTransactions period={period} onAdd={addTransaction} onImport={openImport} />
  );
  return (
    <>
      <LineList
        period={period}
        lineType="transactions"
        lines={matches}
        RowComponent={TransactionRow}
        manualEntries={isFiltered ? undefined : manualEntries}
        header={header}
        isSearchable
        emptyState={emptyState}
        footer={!isFiltered && <ManualEntryLink period={period} section="gst" />}
      />
      {isDraft && (hasTransactions || manualEntries.length > 0) && (
        <FloatingAddButton onPress={addTransaction} />
      )}
    </>
  );
}
