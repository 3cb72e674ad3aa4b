import { Screen } from '../../components/ui/Screen';

export function BackupScreen() {
  return <Screen title="Backup" />;
}
