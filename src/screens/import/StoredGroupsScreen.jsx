import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo } from 'react';
import { InvoiceDateCard } from '../../components/import/InvoiceDateCard';
import { PayeeGroupList } from '../../components/import/PayeeGroupList';
import { ProgressCard } from '../../components/import/ProgressCard';
import { useReview } from '../../components/import/review-context';
import { FinalisedBanner } from '../../components/periods/FinalisedBanner';
import { ActionBar } from '../../components/ui/ActionBar';
import { Button } from '../../components/ui/Button';
import { closeScreen } from '../../components/ui/close-screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { Hint } from '../../components/ui/Hint';
import { Screen } from '../../components/ui/Screen';
import { formatNumber } from '../../lib/decimal';
import { summariseReviewGroups } from '../../lib/import/review/stored-review';
import { formatPeriodName } from '../../lib/period-dates';
import { formatCount } from '../../lib/text';

export function StoredGroupsScreen({ navigation }) {
  const { period, groups } = useReview();
  const summary = useMemo(() => summariseReviewGroups(groups), [groups]);
  const { lineCount, answeredCount, invoiceDateCount, pendingPayeeCount } = summary;
  const isComplete = pendingPayeeCount === 0;

  const header = isComplete ? (
    <EmptyState
      icon={CircleCheck}
      title="Nothing left to review"
      message="Every imported row has what your BAS needs."
    />
  ) : (
    <>
      <FinalisedBanner period={period} />
      <ProgressCard
        title={`${formatNumber(answeredCount)} of ${formatNumber(lineCount)} answered`}
        caption={`${formatCount(pendingPayeeCount, 'payee')} left`}
        fraction={answeredCount / lineCount}
      >
        <Hint>Each answer is saved as you go</Hint>
      </ProgressCard>
      <InvoiceDateCard rowCount={invoiceDateCount} />
    </>
  );
  const footer = isComplete && (
    <ActionBar>
      <Button label="Done" onPress={() => closeScreen(navigation)} />
    </ActionBar>
  );
  return (
    <Screen title="To review" subtitle={formatPeriodName(period)} footer={footer}>
      <PayeeGroupList header={header} />
    </Screen>
  );
}
