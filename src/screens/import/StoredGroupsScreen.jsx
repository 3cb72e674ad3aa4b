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
import { countRows } from '../../lib/import/plan/import-plan';
import { formatPeriodName } from '../../lib/period-dates';
import { formatCount } from '../../lib/text';

function summariseGroups(groups) {
  const lines = groups.flatMap(group => group.transactions);
  const { reviewCount, invoiceDateCount } = countRows(lines);
  return {
    lineCount: lines.length,
    answeredCount: lines.length - reviewCount,
    invoiceDateCount,
    pendingPayeeCount: groups.filter(group => group.questions.length > 0).length,
  };
}

export function StoredGroupsScreen({ navigation }) {
  const { period, groups } = useReview();
  const summary = useMemo(() => summariseGroups(groups), [groups]);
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
