import { usePeriodLines } from '../../contexts/use-period-lines';
import { DeferredContent } from '../ui/DeferredContent';
import { FailureState } from '../ui/FailureState';
import { SkeletonRows } from '../ui/SkeletonRows';

const SKELETON = <SkeletonRows />;

/** Shows a skeleton or a retry state until it can render `renderLines(lines)`, which it defers. */
export function PeriodLinesLoader({ periodId, renderLines }) {
  const { lines, hasFailed, retryLoad } = usePeriodLines(periodId);
  if (!lines && hasFailed) {
    return (
      <FailureState
        title="Couldn’t read this period"
        message="Your records haven’t been changed. Try again, or restart your phone if this keeps happening."
        onRetry={retryLoad}
      />
    );
  }

  return (
    <DeferredContent placeholder={SKELETON}>
      {lines ? renderLines(lines) : SKELETON}
    </DeferredContent>
  );
}
