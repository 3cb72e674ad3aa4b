import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../ui/Button';

export function NewPeriodButton({ businessId }) {
  const navigation = useNavigation();
  return (
    <Button
      label="New period"
      icon={Plus}
      onPress={() => navigation.navigate('PeriodForm', { businessId })}
    />
  );
}
