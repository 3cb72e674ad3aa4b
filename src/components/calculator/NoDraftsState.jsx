import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

function getNextStep(businesses) {
  if (businesses.length === 0) {
    return {
      instruction: 'Add your business and start a period.',
      label: 'Add business',
      routeName: 'BusinessForm',
    };
  }
  const instruction = 'Start a period, or reopen a finalised one.';
  if (businesses.length === 1) {
    const params = { businessId: businesses[0].id };
    return { instruction, label: 'New period', routeName: 'PeriodForm', params };
  }
  return { instruction, label: 'Choose a business', routeName: 'Home' };
}

export function NoDraftsState({ businesses, onNavigate }) {
  const { instruction, label, routeName, params } = getNextStep(businesses);
  return (
    <EmptyState
      icon={CalendarPlus}
      title="No draft periods"
      message={`${instruction} Your figures will still be in the calculator.`}
    >
      <Button label={label} onPress={() => onNavigate(routeName, params)} />
    </EmptyState>
  );
}
