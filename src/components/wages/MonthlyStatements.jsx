import { useState } from 'react';
import { useRateTable, useToday } from '../../contexts/ServicesContext';
import { formatDate } from '../../lib/dates';
import { describeDueDate } from '../../lib/periods/due-date-text';
import { formatDollars } from '../../lib/money';
import { listWithholdingMonths } from '../../lib/tax/withholding-months';
import { Hint } from '../ui/Hint';
import { ListRow } from '../ui/ListRow';
import { RowSection } from '../ui/RowSection';
import { Tile } from '../ui/Tile';
import { MonthlyStatementSheet } from './MonthlyStatementSheet';

/** For a monthly withholder's quarter: which statement reports each month, and when it is due. */
export function MonthlyStatements({ period }) {
  const rateTable = useRateTable();
  const today = useToday();
  const [openMonth, setOpenMonth] = useState(null);
  const months = listWithholdingMonths(period, rateTable).map(month => ({
    ...month,
    title: `${formatDate(month.startDate, 'month')} · ${month.isOnBas ? 'this BAS' : 'IAS'}`,
    dueText: describeDueDate(month.dueDate, today),
  }));

  return (
    <>
      <Hint>
        You report withholding monthly, so this BAS carries only{' '}
        {formatDate(period.endDate, 'month')}. Each earlier month has its own instalment activity
        statement (IAS).
      </Hint>
      <RowSection title="By month">
        {months.map(month => (
          <ListRow
            key={month.startDate}
            leading={
              <Tile
                text={formatDate(month.startDate, 'shortMonth')}
                tone={month.isOnBas ? 'primary' : 'neutral'}
              />
            }
            title={month.title}
            subtitle={month.dueText}
            value={formatDollars(month.labels.W5)}
            caption="withheld"
            hasChevron
            onPress={() => setOpenMonth(month)}
          />
        ))}
      </RowSection>
      {openMonth && <MonthlyStatementSheet {...openMonth} onDismiss={() => setOpenMonth(null)} />}
    </>
  );
}
