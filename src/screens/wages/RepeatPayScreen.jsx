import { Screen } from '../../components/ui/Screen';

export function RepeatPayScreen() {
  return <Screen title="RepeatPay" />;
}
