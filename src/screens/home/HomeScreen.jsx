import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { Button } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { Logo } from '../../components/ui/Logo';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { TabScreen } from '../../components/ui/TabScreen';
import { Tile } from '../../components/ui/Tile';
import { useBusinesses } from '../../contexts/RecordsContext';
import { getInitials } from '../../lib/text';

export function HomeScreen({ navigation }) {
  const businesses = useBusinesses();
  return (
    <TabScreen title="Tallyroo" leading={<Logo size={34} />}>
      <ScrollBody>
        {businesses.length === 0 && (
          <EmptyState
            icon={Store}
            title="No businesses yet"
            message={'Add your business to start a BAS.\nAll you need is its name.'}
          >
            <Button
              label="Add business"
              icon={Plus}
              onPress={() => navigation.navigate('BusinessForm')}
            />
          </EmptyState>
        )}
        {businesses.map(({ id, name }) => (
          <RowCard key={id}>
            <ListRow
              aria-label={name}
              leading={<Tile text={getInitials(name)} />}
              title={name}
              onPress={() => navigation.navigate('BusinessDetail', { businessId: id })}
            />
          </RowCard>
        ))}
      </ScrollBody>
    </TabScreen>
  );
}
