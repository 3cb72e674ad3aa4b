import { usePeriodSummary } from '../../contexts/use-period-summary';
import { describeNetChange, listComparisonSections } from '../../lib/compare/label-comparison';
import { describeNetAmount } from '../../lib/periods/net-amount-text';
import { formatPeriodName } from '../../lib/period-dates';
import { hasMonthlyStatements } from '../../lib/tax/summary';
import { HeroCard, HeroFigure, HeroStats } from '../ui/HeroCard';
import { Hint } from '../ui/Hint';
import { ComparisonTable } from './ComparisonTable';

function buildNetStat({ period, summary }) {
  const { amountText, direction } = describeNetAmount(summary);
  const draftSuffix = period.status === 'draft' ? ' · Draft' : '';
  return { label: formatPeriodName(period) + draftSuffix, value: `${amountText} ${direction}` };
}

/** Compares two different periods, label by label. */
export function LabelComparison({ fromPeriod, toPeriod }) {
  const from = { period: fromPeriod, summary: usePeriodSummary(fromPeriod) };
  const to = { period: toPeriod, summary: usePeriodSummary(toPeriod) };
  const netChange = describeNetChange(from.summary, to.summary);
  const isComplete = from.summary.isComplete && to.summary.isComplete;
  return (
    <>
      <HeroCard title="Change in net amount" tag={isComplete ? null : 'Incomplete'}>
        <HeroFigure value={netChange.amountText} suffix={netChange.direction} />
        <HeroStats stats={[from, to].map(buildNetStat)} />
      </HeroCard>
      <ComparisonTable
        sections={listComparisonSections(from, to)}
        periodNames={[fromPeriod, toPeriod].map(formatPeriodName)}
      />
      {[fromPeriod, toPeriod].some(hasMonthlyStatements) && (
        <Hint>When you report withholding monthly, a quarter’s BAS has only its third month.</Hint>
      )}
    </>
  );
}
