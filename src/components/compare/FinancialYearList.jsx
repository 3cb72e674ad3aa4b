import { useMemo } from 'react';
import { useRoundSummary } from '../../contexts/use-period-summary';
import { listFinancialYearSections } from '../../lib/compare/financial-year-sections';
import { hasMonthlyStatements } from '../../lib/tax/summary';
import { getNetAmountProps } from '../periods/net-amount-props';
import { CodeBadge } from '../ui/Badge';
import { CardList } from '../ui/CardList';
import { Hint } from '../ui/Hint';
import { ListRow } from '../ui/ListRow';

function renderTotalRow({ code, name, valueText, netAmount, coverageText }) {
  return (
    <ListRow
      role="group"
      aria-label={[`${code} ${name}`, valueText, coverageText].filter(Boolean).join(', ')}
      leading={<CodeBadge code={code} tone={netAmount ? 'filled' : 'primary'} />}
      title={name}
      subtitle={coverageText}
      {...(netAmount ? getNetAmountProps(netAmount) : { value: valueText })}
    />
  );
}

export function FinancialYearList({ periods }) {
  const roundSummary = useRoundSummary();
  const sections = useMemo(
    () => listFinancialYearSections(periods, { roundSummary }),
    [periods, roundSummary],
  );
  const footer = (
    <Hint>
      {periods.some(hasMonthlyStatements)
        ? 'Each year adds up its periods and monthly withholding statements, July to June.'
        : 'Each year adds up its periods, July to June.'}
    </Hint>
  );
  return <CardList sections={sections} renderRow={renderTotalRow} footer={footer} />;
}
