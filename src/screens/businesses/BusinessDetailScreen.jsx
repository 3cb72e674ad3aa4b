import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { GstChartCard } from '../../components/businesses/GstChartCard';
import { NewPeriodButton } from '../../components/periods/NewPeriodButton';
import { PeriodList } from '../../components/periods/PeriodList';
import { ActionBar } from '../../components/ui/ActionBar';
import { DeferredContent } from '../../components/ui/DeferredContent';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useBusiness, useBusinessPeriods } from '../../contexts/RecordsContext';
import { CYCLE_NAMES, GST_BASIS_NAMES } from '../../lib/periods/reporting-names';

export function BusinessDetailScreen({ navigation, route }) {
  const { businessId } = route.params;
  const business = useBusiness(businessId);
  const periods = useBusinessPeriods(businessId);
  const hasPeriods = periods.length > 0;

  const newPeriodButton = <NewPeriodButton businessId={businessId} />;
  const editButton = (
    <IconButton
      icon={Pencil}
      label="Edit business"
      hasBackground
      onPress={() => navigation.navigate('BusinessForm', { businessId })}
    />
  );
  return (
    <Screen
      title={business.name}
      titleLineLimit={1}
      subtitle={`${CYCLE_NAMES[business.cycle]} · ${GST_BASIS_NAMES[business.gstBasis]} basis`}
      headerActions={editButton}
      footer={hasPeriods && <ActionBar>{newPeriodButton}</ActionBar>}
    >
      <DeferredContent placeholder={null}>
        {hasPeriods ? (
          <PeriodList
            periods={periods}
            header={
              <GstChartCard
                periods={periods}
                onCompare={() => navigation.navigate('Compare', { businessId })}
              />
            }
          />
        ) : (
          <ScrollBody>
            <EmptyState
              icon={CalendarPlus}
              title="No periods yet"
              message="A period holds the sales, purchases and wages for one BAS."
            >
              {newPeriodButton}
            </EmptyState>
          </ScrollBody>
        )}
      </DeferredContent>
    </Screen>
  );
}
