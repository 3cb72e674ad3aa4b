import { usePeriodLines } from '../../contexts/use-period-lines';
import { FailureState } from '../ui/FailureState';
import { SkeletonRows } from '../ui/SkeletonRows';

/** Shows a skeleton or a retry state until it can render `renderLines(lines)`. */
export function PeriodLinesLoader({ periodId, renderLines }) {
  const { lines, hasFailed, retryLoad } = usePeriodLines(periodId);
  if (lines) {
    return renderLines(lines);
  }
  if (hasFailed) {
    return (
      <FailureState
        title="Couldn’t read this period"
        message="Your records haven’t been changed. Try again, or restart your phone if this keeps happening."
        onRetry={retryLoad}
      />
    );
  }
  return <SkeletonRows />;
}
