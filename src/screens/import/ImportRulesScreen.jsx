import { Screen } from '../../components/ui/Screen';

export function ImportRulesScreen() {
  return <Screen title="ImportRules" />;
}
