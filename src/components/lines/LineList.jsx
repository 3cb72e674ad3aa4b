import { useCallback, useMemo } from 'react';
import { formatDate, groupByDate } from '../../lib/dates';
import { isDateInRange } from '../../lib/period-dates';
import { ManualEntryRow } from '../manual-entries/ManualEntryRow';
import { CardList } from '../ui/CardList';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingAddButton';
import { SwipeToDelete } from '../ui/SwipeToDelete';
import { useLineActions } from './use-line-actions';

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];
const NO_LINES = [];

function LineItem({ RowComponent, lineType, line, isReadOnly, actions }) {
  const openLine = () => actions.openLineForm(lineType, { lineId: line.id });
  const deleteLine = () => actions.deleteLine(lineType, line.id);
  if (isReadOnly) {
    return <RowComponent line={line} onPress={openLine} />;
  }
  return (
    <SwipeToDelete itemId={line.id} onDelete={deleteLine}>
      <RowComponent
        line={line}
        onPress={openLine}
        accessibilityActions={DELETE_ACTIONS}
        onAccessibilityAction={deleteLine}
      />
    </SwipeToDelete>
  );
}

function buildDateSections(lines, rowType, range) {
  const dateGroups = groupByDate(lines).reverse();
  return dateGroups.map(({ date, items }) => ({
    key: date,
    title: isDateInRange(date, range)
      ? formatDate(date, 'weekday')
      : `${formatDate(date, 'weekdayFull')} · Outside this period`,
    items: items.reverse(),
    rowType,
  }));
}

/**
 * A section's `manualEntries`, then its `lines` by date, newest first. Both arrays are memoised.
 * A row opens its form, and a swipe deletes it. `RowComponent` takes `line` and passes its other
 * props to a `ListRow`. Other props go to `CardList`.
 */
export function LineList({
  period,
  lineType,
  lines = NO_LINES,
  RowComponent,
  manualEntries = NO_LINES,
  ...listProps
}) {
  const { startDate, endDate } = period;
  const isReadOnly = period.status === 'finalised';
  const actions = useLineActions(period.id);

  const sections = useMemo(
    () => [
      { key: 'manual', title: 'Manual entries', items: manualEntries, rowType: 'manualEntries' },
      ...buildDateSections(lines, lineType, { startDate, endDate }),
    ],
    [manualEntries, lines, lineType, startDate, endDate],
  );
  const renderRow = useCallback(
    (line, { rowType }) => (
      <LineItem
        RowComponent={rowType === 'manualEntries' ? ManualEntryRow : RowComponent}
        lineType={rowType}
        line={line}
        isReadOnly={isReadOnly}
        actions={actions}
      />
    ),
    [RowComponent, isReadOnly, actions],
  );

  return (
    <CardList
      sections={sections}
      renderRow={renderRow}
      bottomPadding={FLOATING_BUTTON_CLEARANCE}
      {...listProps}
    />
  );
}
