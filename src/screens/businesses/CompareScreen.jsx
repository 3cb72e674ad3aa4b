import { Screen } from '../../components/ui/Screen';

export function CompareScreen() {
  return <Screen title="Compare" />;
}
