import { Screen } from '../../components/ui/Screen';

export function ChecksScreen() {
  return <Screen title="Checks" />;
}
