import Pencil from 'lucide-react-native/icons/pencil';
import { RowCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useBusiness, useBusinessPeriods } from '../../contexts/RecordsContext';
import { formatPeriodName } from '../../lib/period-dates';

export function BusinessDetailScreen({ navigation, route }) {
  const { businessId } = route.params;
  const business = useBusiness(businessId);
  const periods = useBusinessPeriods(businessId);
  const editButton = (
    <IconButton
      icon={Pencil}
      label="Edit business"
      hasBackground
      onPress={() => navigation.navigate('BusinessForm', { businessId })}
    />
  );
  return (
    <Screen title={business.name} headerActions={editButton}>
      <ScrollBody>
        <RowCard>
          {periods.map(period => (
            <ListRow
              key={period.id}
              title={formatPeriodName(period)}
              onPress={() => navigation.navigate('Workspace', { periodId: period.id })}
            />
          ))}
        </RowCard>
      </ScrollBody>
    </Screen>
  );
}
