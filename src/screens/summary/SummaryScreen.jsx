import { Screen } from '../../components/ui/Screen';

export function SummaryScreen() {
  return <Screen title="Summary" />;
}
