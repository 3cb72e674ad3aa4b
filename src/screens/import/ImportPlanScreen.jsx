import { useNavigation } from '@react-navigation/native';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileCheck from 'lucide-react-native/icons/file-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { StyleSheet, View } from 'react-native';
import { InvoiceDateCard } from '../../components/import/InvoiceDateCard';
import { OmittedRowsBanner } from '../../components/import/OmittedRowsBanner';
import { PayeeGroupList } from '../../components/import/PayeeGroupList';
import { PlanProgressCard } from '../../components/import/PlanProgressCard';
import { ActionBar } from '../../components/ui/ActionBar';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Hint } from '../../components/ui/Hint';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { describeRows } from '../../lib/import/plan/import-text';
import { formatCount } from '../../lib/text';

/** The review of a statement before it is imported. `summary` is from `summariseImportPlan`. */
export function ImportPlanScreen({ file, summary, isSaving, onChooseFile, onCommit }) {
  const navigation = useNavigation();
  const { balanceCheck, skippedRows } = file.statement;
  const hasRows = summary.rowCount > 0;

  const listHeader = (
    <>
      {hasRows ? (
        <PlanProgressCard summary={summary} balanceCheck={balanceCheck} />
      ) : (
        <EmptyState
          icon={FileCheck}
          title="Nothing new to import"
          message="This file has no rows to add to this period."
        />
      )}
      <OmittedRowsBanner summary={summary} skippedRows={skippedRows} />
      <InvoiceDateCard rowCount={summary.invoiceDateCount} />
    </>
  );
  const listFooter = summary.reviewCount > 0 && (
    <Hint>
      You can import now and answer the rest later, under To review. Your summary is incomplete
      until then.
    </Hint>
  );
  const footer = (
    <ActionBar>
      {hasRows ? (
        <Button
          label={`${isSaving ? 'Saving' : 'Import'} ${formatCount(summary.rowCount, 'row')}`}
          isBusy={isSaving}
          onPress={onCommit}
        />
      ) : (
        <Button label="Choose another file" icon={FolderOpen} onPress={onChooseFile} />
      )}
    </ActionBar>
  );
  return (
    <Screen
      title="Review import"
      subtitle={`${describeRows(summary)} · ${file.name}`}
      hasCloseButton
      headerActions={
        <IconButton
          icon={Columns3}
          label="Edit columns"
          onPress={() => navigation.navigate('Columns')}
        />
      }
      footer={footer}
    >
      <View style={[styles.list, isSaving && styles.disabled]}>
        <PayeeGroupList header={listHeader} footer={listFooter} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  disabled: { opacity: 0.5, pointerEvents: 'none' },
});
