import CalendarX from 'lucide-react-native/icons/calendar-x';
import FileCheck from 'lucide-react-native/icons/file-check';
import { useCallback, useMemo } from 'react';
import { DuplicateRow } from '../../components/import/DuplicateRow';
import { CardList } from '../../components/ui/CardList';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Tile } from '../../components/ui/Tile';
import { isRowIncluded } from '../../lib/import/import-plan';
import { formatPeriodName } from '../../lib/period-dates';
import { formatCount } from '../../lib/text';

const MAX_EXCERPT_LENGTH = 200;

function listSections(plan, skippedRows) {
  const duplicates = plan.possibleDuplicates.map(pair => ({
    id: pair.transaction.importKey,
    ...pair,
  }));
  const counts = [
    plan.outsidePeriodCount > 0 && {
      id: 'outsidePeriod',
      icon: CalendarX,
      title: `${formatCount(plan.outsidePeriodCount, 'row')} outside ${formatPeriodName(plan.period)}`,
      subtitle: 'Import this file into that period too.',
    },
    plan.alreadyImportedCount > 0 && {
      id: 'alreadyImported',
      icon: FileCheck,
      title: `${formatCount(plan.alreadyImportedCount, 'row')} already imported`,
      subtitle: 'A row is never added twice, even after you edit it.',
    },
  ].filter(Boolean);
  const skipped = skippedRows.map(({ lineNumber, reason, text }) => ({
    id: `line/${lineNumber}`,
    title: `Line ${lineNumber}: ${reason}`,
    subtitle: text.slice(0, MAX_EXCERPT_LENGTH),
  }));
  return [
    { key: 'duplicates', title: 'Possible duplicates', items: duplicates, rowType: 'duplicate' },
    { key: 'counts', title: 'Not needed here', items: counts },
    { key: 'skipped', title: 'Skipped', items: skipped },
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
