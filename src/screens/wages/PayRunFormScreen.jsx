import { Screen } from '../../components/ui/Screen';

export function PayRunFormScreen() {
  return <Screen title="PayRunForm" />;
}
