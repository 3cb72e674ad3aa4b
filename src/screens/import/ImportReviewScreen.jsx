import { useDeferredValue } from 'react';
import { useStoredReview } from '../../components/import/use-stored-review';
import { FailureState } from '../../components/ui/FailureState';
import { Screen } from '../../components/ui/Screen';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { usePeriod } from '../../contexts/RecordsContext';
import { useImportRules } from '../../contexts/use-import-rules';
import { usePeriodLines } from '../../contexts/use-period-lines';
import { formatPeriodName } from '../../lib/period-dates';
import { ReviewNavigator, ReviewStack } from './ReviewNavigator';
import { StoredGroupsScreen } from './StoredGroupsScreen';

function StoredReviewNavigator(records) {
  return (
    <ReviewNavigator review={useStoredReview(records)}>
      <ReviewStack.Screen name="StoredGroups" component={StoredGroupsScreen} />
    </ReviewNavigator>
  );
}

/** Loads a period's lines and rules, then reviews the stored rows that need an answer. */
export function ImportReviewScreen({ route }) {
  const period = usePeriod(route.params.periodId);
  const { lines, ...linesLoad } = usePeriodLines(period.id);
  const { rules, ...rulesLoad } = useImportRules(period.businessId);
  // The screen starts its transition first, and groups the rows while it slides in.
  const hasRendered = useDeferredValue(true, false);
  if (hasRendered && lines && rules) {
    return (
      <StoredReviewNavigator period={period} transactions={lines.transactions} rules={rules} />
    );
  }
  const failedLoad = [linesLoad, rulesLoad].find(({ hasFailed }) => hasFailed);
  return (
    <Screen title="To review" subtitle={formatPeriodName(period)}>
      {failedLoad ? (
        <FailureState
          title="Couldn’t read these rows"
          message="Your records haven’t been changed."
          onRetry={failedLoad.retryLoad}
        />
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}
