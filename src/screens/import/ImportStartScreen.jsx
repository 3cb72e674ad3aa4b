import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ExportSteps } from '../../components/import/ExportSteps';
import { ProgressCard } from '../../components/import/ProgressCard';
import { StoredImports } from '../../components/import/StoredImports';
import { ActionBar } from '../../components/ui/ActionBar';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { HeroCard } from '../../components/ui/HeroCard';
import { Hint } from '../../components/ui/Hint';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { formatPeriodName } from '../../lib/period-dates';

function StartContent({ period, file: { progress, refusal } }) {
  if (progress) {
    return (
      <EmptyState
        icon={FileSearch}
        title="Reading your statement"
        message="Nothing is added until you review it."
      >
        <ProgressCard title={progress.label} fraction={progress.fraction} />
      </EmptyState>
    );
  }
  if (refusal) {
    return (
      <>
        <EmptyState icon={FileX} title="Can’t import this file" message={refusal} />
        <ExportSteps period={period} />
      </>
    );
  }
  return (
    <>
      <HeroCard title="Skip the typing">
        <AppText variant="title" color="onGradient" maxFontSizeMultiplier={1.5}>
          One choice for each payee
        </AppText>
        <AppText color="onGradient">
          Tallyroo groups your bank’s rows, works out the GST and remembers your choices for next
          time.
        </AppText>
      </HeroCard>
      <StoredImports period={period} />
      <ExportSteps period={period} />
      <Hint icon={ShieldCheck}>The file is read on this phone, and is never uploaded.</Hint>
    </>
  );
}

/** What shows behind the file picker, and while a file is read or after it is refused. */
export function ImportStartScreen({ period, file, onChooseFile, onCancel }) {
  const chooseLabel = file.refusal ? 'Choose another file' : 'Choose CSV file';
  const footer = (
    <ActionBar>
      {file.progress ? (
        <Button label="Cancel" tone="primary" onPress={onCancel} />
      ) : (
        <Button label={chooseLabel} icon={FolderOpen} onPress={onChooseFile} />
      )}
    </ActionBar>
  );
  return (
    <Screen
      title="Import bank statement"
      subtitle={file.name ?? formatPeriodName(period)}
      hasCloseButton
      footer={footer}
    >
      <ScrollBody>
        <StartContent period={period} file={file} />
      </ScrollBody>
    </Screen>
  );
}
