import { TabScreen } from '../../components/ui/TabScreen';

export function SettingsScreen() {
  return <TabScreen title="Settings" />;
}
