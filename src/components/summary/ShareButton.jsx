import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useRepositories } from '../../contexts/RecordsContext';
import { useRateTable, useToday } from '../../contexts/ServicesContext';
import { createCsvFile, createPdfFile, createTextFile } from '../../lib/export/export-files';
import { useShare } from '../app/use-share';
import { ActionSheet } from '../ui/ActionSheet';
import { PillButton } from '../ui/Pill';

const EXPORT_FORMATS = [
  {
    label: 'Plain text',
    description: 'The figures, for an email or a message',
    icon: MessageSquareText,
    createFile: createTextFile,
  },
  {
    label: 'PDF report',
    description: 'The figures and their lines, to file',
    icon: FileText,
    createFile: createPdfFile,
  },
  {
    label: 'CSV spreadsheet',
    description: 'Every line, with a column for each label',
    icon: FileSpreadsheet,
    createFile: createCsvFile,
  },
];

export function ShareButton({ business, period, summary }) {
  const { readLines } = useRepositories();
  const rateTable = useRateTable();
  const today = useToday();
  const { shareFile, isSharing } = useShare();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function shareExport(createFile) {
    return shareFile(async () => {
      const lines = await readLines(period.id);
      return createFile({ business, period, lines, summary, rateTable, today });
    });
  }

  const actions = EXPORT_FORMATS.map(({ createFile, ...action }) => ({
    ...action,
    onPress: () => shareExport(createFile),
  }));
  return (
    <>
      <PillButton
        label={isSharing ? 'Preparing…' : 'Share'}
        icon={isSharing ? Hourglass : Share}
        aria-busy={isSharing}
        disabled={isSharing}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet title="Share as" actions={actions} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
