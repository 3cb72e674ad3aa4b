import { Screen } from '../../components/ui/Screen';

export function TransactionFormScreen() {
  return <Screen title="TransactionForm" />;
}
