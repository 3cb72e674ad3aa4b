import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { Sheet, SheetBody } from '../ui/Sheet';
import { Tile } from '../ui/Tile';

/** Offers each of `files`. `sharedFiles` is the Set of those whose share sheet has been opened. */
export function SplitBackupSheet({ files, sharedFiles, onShare, onDismiss }) {
  function renderFile(file, index) {
    const isShared = sharedFiles.has(file);
    const subtitle = `File ${index + 1} of ${files.length} · ${isShared ? 'Opened for sharing' : 'Not saved yet'}`;
    return (
      <ListRow
        key={file.fileName}
        aria-label={`${file.businessName}, ${subtitle}`}
        leading={<Tile icon={isShared ? Check : Share} tone={isShared ? 'positive' : 'primary'} />}
        title={file.businessName}
        subtitle={subtitle}
        onPress={() => onShare(file)}
      />
    );
  }

  return (
    <Sheet title={`Save all ${files.length} files`} isTall onDismiss={onDismiss}>
      <SheetBody
        header={
          <AppText color="secondaryText">
            These records are too large for one file. Tap each file to save it.
          </AppText>
        }
      >
        {files.map(renderFile)}
      </SheetBody>
    </Sheet>
  );
}
