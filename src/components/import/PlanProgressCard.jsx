import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { formatNumber } from '../../lib/decimal';
import { formatCount } from '../../lib/text';
import { Hint } from '../ui/Hint';
import { ProgressCard } from './ProgressCard';

function describeRemainingWork({ uncategorisedPayeeCount, reviewCount }) {
  if (uncategorisedPayeeCount > 0) {
    return `${formatCount(uncategorisedPayeeCount, 'payee')} left`;
  }
  return reviewCount > 0 ? `${formatCount(reviewCount, 'row')} to answer` : 'Ready to import';
}

/** `summary` is the result of `summariseImportPlan`, with at least one row. */
export function PlanProgressCard({ summary, balanceCheck }) {
  const { categorisedCount, rowCount } = summary;
  const isMismatched = balanceCheck.status === 'mismatched';
  return (
    <ProgressCard
      title={`${formatNumber(categorisedCount)} of ${formatNumber(rowCount)} categorised`}
      caption={describeRemainingWork(summary)}
      fraction={categorisedCount / rowCount}
    >
      {balanceCheck.message !== null && (
        <Hint
          icon={isMismatched ? TriangleAlert : CircleCheck}
          color={isMismatched ? 'warning' : 'positive'}
        >
          {balanceCheck.message}
        </Hint>
      )}
    </ProgressCard>
  );
}
