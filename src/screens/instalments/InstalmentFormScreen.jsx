import { Screen } from '../../components/ui/Screen';

export function InstalmentFormScreen() {
  return <Screen title="InstalmentForm" />;
}
