import { View } from 'react-native';
import { useRateTable, useToday } from '../../contexts/ServicesContext';
import { formatDollars } from '../../lib/money';
import { formatFinancialYear } from '../../lib/period-dates';
import { listCarLimits } from '../../lib/rates/rate-periods';
import { isRateEffective } from '../../lib/tax/rate-dates';
import { HeroCard, HeroFigure } from '../ui/HeroCard';
import { Hint } from '../ui/Hint';
import { SectionHeading } from '../ui/SectionHeading';
import { RateGrid } from './RateGrid';
import { RateSource } from './RateSource';

export function GstRates() {
  const today = useToday();
  const rateTable = useRateTable();
  const rows = listCarLimits(rateTable).map(limit => ({
    label: formatFinancialYear(limit.from),
    values: [formatDollars(limit.limitCents), formatDollars(limit.maxGstCents)],
    isCurrent: isRateEffective(limit, today),
  }));

  return (
    <>
      <HeroCard title="Goods and services tax">
        <HeroFigure value={`${rateTable.gstRate * 100}%`} suffix="of the price before GST" />
      </HeroCard>
      <View>
        <SectionHeading>Car limit</SectionHeading>
        <RateGrid
          titles={['Financial year', 'Car limit', 'Most GST to claim']}
          rows={rows}
          columnWidth={80}
        />
      </View>
      <Hint>When you buy a car, you can’t claim GST on the part of its price above the limit.</Hint>
      <RateSource field="carLimits" />
    </>
  );
}
