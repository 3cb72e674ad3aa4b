import { TabScreen } from '../../components/ui/TabScreen';

export function CalculatorScreen() {
  return <TabScreen title="Calculator" />;
}
