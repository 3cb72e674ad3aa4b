import { useRateTable, useToday } from '../../contexts/ServicesContext';
import { formatDate } from '../../lib/dates';
import { formatDollars } from '../../lib/money';
import { formatRateDates } from '../../lib/rates/rate-coverage';
import { isRateEffective } from '../../lib/tax/rate-dates';
import { calculateWithholding, findWithholdingScale } from '../../lib/tax/withholding';
import { HeroCard, HeroStats } from '../ui/HeroCard';
import { Hint } from '../ui/Hint';
import { ListRow } from '../ui/ListRow';
import { RowSection } from '../ui/RowSection';
import { getPayeeOption } from '../wages/pay-run-options';
import { CurrentBadge } from './CurrentBadge';
import { EditionSection } from './EditionSection';
import { RateSource } from './RateSource';

const EXAMPLE_GROSS_CENTS = [1000_00, 1500_00, 2000_00];

/** Renders nothing when no scale covers today. */
function WithholdingExamples() {
  const rateTable = useRateTable();
  const payRun = { date: useToday(), frequency: 'weekly', taxFreeThreshold: true };
  const scale = findWithholdingScale(payRun, rateTable);
  if (!scale) {
    return null;
  }
  const stats = EXAMPLE_GROSS_CENTS.map(gross => ({
    label: `On ${formatDollars(gross)}`,
    value: formatDollars(calculateWithholding({ ...payRun, gross }, rateTable)),
  }));
  return (
    <>
      <HeroCard title="Tax withheld" tag={`Until ${formatDate(scale.to)}`}>
        <HeroStats stats={stats} />
      </HeroCard>
      <Hint>Examples of weekly pay, for a resident who claims the tax-free threshold.</Hint>
    </>
  );
}

export function WithholdingRates() {
  const today = useToday();
  const { noTfnRates } = useRateTable();
  return (
    <>
      <WithholdingExamples />
      <EditionSection title="Standard tax tables" hasStudyLoan={false} />
      <EditionSection title="With a study loan" hasStudyLoan />
      <RateSource field="withholdingScales" />
      <RowSection title="No tax file number">
        {noTfnRates.map(rate => (
          <ListRow
            key={`${rate.payeeType}/${rate.from}`}
            title={getPayeeOption(rate.payeeType).label}
            subtitle={formatRateDates(rate)}
            value={`${rate.percent}%`}
            valueBadge={isRateEffective(rate, today) && <CurrentBadge />}
          />
        ))}
      </RowSection>
      <RateSource field="noTfnRates" />
    </>
  );
}
