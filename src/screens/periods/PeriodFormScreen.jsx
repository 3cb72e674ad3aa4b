import { Screen } from '../../components/ui/Screen';

export function PeriodFormScreen() {
  return <Screen title="PeriodForm" />;
}
