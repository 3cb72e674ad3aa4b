import { Screen } from '../../components/ui/Screen';

export function AtoFormScreen() {
  return <Screen title="AtoForm" />;
}
