import { Screen } from '../../components/ui/Screen';

export function FindingLinesScreen() {
  return <Screen title="FindingLines" />;
}
