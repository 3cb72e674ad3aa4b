import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useCallback, useMemo } from 'react';
import { DuplicateRow } from '../../components/import/DuplicateRow';
import { CardList } from '../../components/ui/CardList';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Tile } from '../../components/ui/Tile';
import { isRowIncluded } from '../../lib/import/plan/import-plan';
import { formatPeriodName } from '../../lib/period-dates';
import { formatCount } from '../../lib/text';
import { getTransactionTitle } from '../../lib/transactions/transaction-text';

const MAX_EXCERPT_LENGTH = 200;

function createDuplicateItem(transaction, hint) {
  return { id: transaction.importKey, transaction, hint };
}

function listSections(plan, skippedRows) {
  const duplicates = plan.possibleDuplicates.map(({ transaction, existingLine }) =>
    createDuplicateItem(
      transaction,
      `Same date and amount as “${getTransactionTitle(existingLine)}”`,
    ),
  );
  const imported = plan.alreadyImported.map(transaction =>
    createDuplicateItem(transaction, 'Only if it’s from another account'),
  );
  const outsidePeriod = {
    id: 'outsidePeriod',
    icon: CalendarX,
    title: `${formatCount(plan.outsidePeriodCount, 'row')} outside ${formatPeriodName(plan.period)}`,
    subtitle: 'Import this file into each period it covers.',
  };
  const skipped = skippedRows.map(({ lineNumber, reason, text }) => ({
    id: `line/${lineNumber}`,
    title: `Line ${lineNumber}: ${reason}`,
    subtitle: text.slice(0, MAX_EXCERPT_LENGTH),
  }));
  return [
    { key: 'duplicates', title: 'Possible duplicates', items: duplicates, rowType: 'duplicate' },
    {
      key: 'outside',
      title: 'Other periods',
      items: plan.outsidePeriodCount ? [outsidePeriod] : [],
    },
    { key: 'skipped', title: 'Skipped', items: skipped },
    { key: 'imported', title: 'Already imported', items: imported, rowType: 'duplicate' },
  ];
}

/** The rows of a statement that the app leaves out of `plan`, each with its reason. */
export function OmittedRowsScreen({ file, plan }) {
  const { skippedRows } = file.statement;
  const sections = useMemo(() => listSections(plan, skippedRows), [plan, skippedRows]);
  const renderRow = useCallback(
    (item, { rowType }) =>
      rowType === 'duplicate' ? (
        <DuplicateRow {...item} isIncluded={isRowIncluded(plan, item.transaction)} />
      ) : (
        <ListRow
          leading={item.icon && <Tile icon={item.icon} tone="neutral" />}
          title={item.title}
          subtitle={item.subtitle}
        />
      ),
    [plan],
  );
  return (
    <Screen title="Rows left out" subtitle={file.name}>
      <CardList sections={sections} renderRow={renderRow} />
    </Screen>
  );
}
