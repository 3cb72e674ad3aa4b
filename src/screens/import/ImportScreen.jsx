import { useEffect, useEffectEvent } from 'react';
import { usePlanReview } from '../../components/import/use-plan-review';
import { useStatementFile } from '../../components/import/use-statement-file';
import { hideToast, showUndoToast } from '../../components/ui/toasts';
import { useAction } from '../../components/ui/use-action';
import { useDiscardGuard } from '../../components/ui/use-discard-guard';
import { yieldToRenderer } from '../../components/ui/yield-to-renderer';
import { usePeriod, useRepositories } from '../../contexts/RecordsContext';
import { buildImportChanges } from '../../lib/import/plan/import-plan';
import { formatCount } from '../../lib/text';
import { ColumnsScreen } from './ColumnsScreen';
import { ImportPlanScreen } from './ImportPlanScreen';
import { ImportStartScreen } from './ImportStartScreen';
import { OmittedRowsScreen } from './OmittedRowsScreen';
import { ReviewNavigator, ReviewStack } from './ReviewNavigator';

/** Holds a statement and its plan in memory, from the file picker to the one commit. */
export function ImportScreen({ navigation, route }) {
  const { periodId } = route.params;
  const period = usePeriod(periodId);
  const { saveLines } = useRepositories();
  const { file, chooseFile, cancelReading, applyMapping } = useStatementFile(period);
  const { plan, summary, review, hasAnswers } = usePlanReview(file.plan);
  const { runAction, isRunning: isSaving } = useAction();
  const leaveWithoutPrompt = useDiscardGuard(hasAnswers && !isSaving);

  const openPicker = useEffectEvent(chooseFile);
  useEffect(() => openPicker(), []);

  async function commitPlan() {
    hideToast();
    await yieldToRenderer();
    const { inputs, ...options } = buildImportChanges(plan);
    const { undoChange } = await saveLines(periodId, 'transactions', inputs, options);
    showUndoToast(`Imported ${formatCount(summary.rowCount, 'row')}`, undoChange);
    leaveWithoutPrompt(() => navigation.popTo('Workspace', { periodId, section: 'gst' }));
  }

  function renderColumns() {
    return (
      <ColumnsScreen
        file={file}
        hasAnswers={hasAnswers}
        onApply={applyMapping}
        onChooseFile={chooseFile}
      />
    );
  }

  function renderStart() {
    return (
      <ImportStartScreen
        period={period}
        file={file}
        onChooseFile={chooseFile}
        onCancel={cancelReading}
      />
    );
  }

  function renderPlan() {
    return (
      <ImportPlanScreen
        file={file}
        summary={summary}
        isSaving={isSaving}
        onChooseFile={chooseFile}
        onCommit={() => navigation.isFocused() && runAction(commitPlan)}
      />
    );
  }

  function renderOmittedRows() {
    return <OmittedRowsScreen file={file} plan={plan} />;
  }

  return (
    <ReviewNavigator review={review}>
      {plan ? (
        <>
          <ReviewStack.Screen name="Plan">{renderPlan}</ReviewStack.Screen>
          <ReviewStack.Screen name="OmittedRows">{renderOmittedRows}</ReviewStack.Screen>
          <ReviewStack.Screen name="Columns">{renderColumns}</ReviewStack.Screen>
        </>
      ) : (
        <ReviewStack.Screen name="Start">
          {file.statement ? renderColumns : renderStart}
        </ReviewStack.Screen>
      )}
    </ReviewNavigator>
  );
}
