import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { ComparisonTabs } from '../../components/compare/ComparisonTabs';
import { NewPeriodButton } from '../../components/periods/NewPeriodButton';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useBusiness, useBusinessPeriods } from '../../contexts/RecordsContext';

export function CompareScreen({ route }) {
  const { businessId } = route.params;
  const business = useBusiness(businessId);
  const periods = useBusinessPeriods(businessId);

  const emptyState = (
    <EmptyState
      icon={ArrowLeftRight}
      title="Nothing to compare yet"
      message="Once you have two periods, you’ll see what changed at each label."
    >
      <NewPeriodButton businessId={businessId} />
    </EmptyState>
  );
  return (
    <Screen title="Compare" subtitle={business.name}>
      {periods.length > 0 ? (
        // The key resets the selection when a period is added.
        <ComparisonTabs key={periods.length} periods={periods} emptyState={emptyState} />
      ) : (
        <ScrollBody>{emptyState}</ScrollBody>
      )}
    </Screen>
  );
}
