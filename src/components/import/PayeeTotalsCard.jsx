import { useRateTable } from '../../contexts/ServicesContext';
import { describeGroupGst, describeGroupSource } from '../../lib/import/review/group-text';
import { formatCents } from '../../lib/money';
import { AppText } from '../ui/AppText';
import { HeroCard, HeroFigure } from '../ui/HeroCard';

export function PayeeTotalsCard({ group }) {
  const gstText = describeGroupGst(group, useRateTable());
  return (
    <HeroCard title={group.direction === 'in' ? 'Money in' : 'Money out'} tag={gstText}>
      <HeroFigure value={formatCents(Math.abs(group.totalCents))} />
      <AppText variant="caption" color="onGradient">
        {describeGroupSource(group)}
      </AppText>
    </HeroCard>
  );
}
