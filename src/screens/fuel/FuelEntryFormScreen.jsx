import { Screen } from '../../components/ui/Screen';

export function FuelEntryFormScreen() {
  return <Screen title="FuelEntryForm" />;
}
