import { useRateTable } from '../../contexts/ServicesContext';
import { describeGroup } from '../../lib/import/payee-groups';
import { formatCents } from '../../lib/money';
import { AppText } from '../ui/AppText';
import { HeroCard, HeroFigure } from '../ui/HeroCard';

export function PayeeTotalsCard({ group }) {
  const { caption, gstText } = describeGroup(group, useRateTable());
  return (
    <HeroCard title={group.direction === 'in' ? 'Money in' : 'Money out'} tag={gstText}>
      <HeroFigure value={formatCents(Math.abs(group.totalCents))} />
      <AppText variant="caption" color="onGradient">
        {caption}
      </AppText>
    </HeroCard>
  );
}
