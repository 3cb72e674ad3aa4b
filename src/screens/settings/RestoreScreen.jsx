import { RestoreButton } from '../../components/backup/RestoreButton';
import { RestoreFilePrompt } from '../../components/backup/RestoreFilePrompt';
import { RestorePreview } from '../../components/backup/RestorePreview';
import { useRestoreFile } from '../../components/backup/use-restore-file';
import { ActionBar } from '../../components/ui/ActionBar';
import { Screen } from '../../components/ui/Screen';

export function RestoreScreen({ navigation }) {
  const { file, chooseFile } = useRestoreFile();
  const { name, preview, losses } = file;

  function returnHome() {
    if (navigation.isFocused()) {
      navigation.popTo('Tabs', { screen: 'Home' });
    }
  }

  const footer = preview && (
    <ActionBar>
      <RestoreButton preview={preview} losses={losses} onRestored={returnHome} />
    </ActionBar>
  );
  return (
    <Screen title="Restore a backup" subtitle={name} footer={footer}>
      {preview ? (
        <RestorePreview preview={preview} losses={losses} />
      ) : (
        <RestoreFilePrompt file={file} onChoose={chooseFile} />
      )}
    </Screen>
  );
}
