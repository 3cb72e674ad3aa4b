import { Screen } from '../../components/ui/Screen';

export function LabelWorkingScreen() {
  return <Screen title="LabelWorking" />;
}
