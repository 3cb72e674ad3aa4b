import { Screen } from '../../components/ui/Screen';

export function RatesScreen() {
  return <Screen title="Rates" />;
}
