import { useFocusEffect } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useState } from 'react';
import { useRepositories } from '../../contexts/RecordsContext';
import { useToday } from '../../contexts/ServicesContext';
import { buildFileName } from '../../lib/file-names';
import { useShare } from '../app/use-share';
import { RowCard } from '../ui/Card';
import { LinkRow } from '../ui/LinkRow';

/** Offers the quarantined text as a file. Renders nothing while there is none. */
export function DamagedRecordsCard() {
  const { readDamagedText } = useRepositories();
  const today = useToday();
  const { shareFile } = useShare();
  const [hasDamagedText, setHasDamagedText] = useState(false);

  useFocusEffect(
    useCallback(() => {
      readDamagedText().then(
        text => setHasDamagedText(text !== null),
        // An empty quarantine needs no read, so a read error implies quarantined text.
        () => setHasDamagedText(true),
      );
    }, [readDamagedText]),
  );

  async function createFile() {
    return {
      fileName: buildFileName(['Tallyroo damaged records', today], 'txt'),
      mimeType: 'text/plain',
      text: await readDamagedText(),
    };
  }

  if (!hasDamagedText) {
    return null;
  }
  return (
    <RowCard>
      <LinkRow
        icon={TriangleAlert}
        tone="warning"
        title="Export damaged records"
        subtitle="Some records couldn’t be read. Their text may help you enter them again."
        onPress={() => shareFile(createFile)}
      />
    </RowCard>
  );
}
