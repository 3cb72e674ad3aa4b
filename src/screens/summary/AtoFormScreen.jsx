import { AccessibilityInfo } from 'react-native';
import { FinaliseButton } from '../../components/periods/FinaliseButton';
import { CopyProgressCard } from '../../components/summary/CopyProgressCard';
import { CopyRow } from '../../components/summary/CopyRow';
import { IncompleteBanner } from '../../components/summary/IncompleteBanner';
import { LabelRow, LabelSubRow } from '../../components/summary/LabelRow';
import { PeriodScreen } from '../../components/summary/PeriodScreen';
import { Hint } from '../../components/ui/Hint';
import { PillButton } from '../../components/ui/Pill';
import { RowSection } from '../../components/ui/RowSection';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { showToast, showUndoToast } from '../../components/ui/toasts';
import { useAction } from '../../components/ui/use-action';
import { usePeriod, useRepositories } from '../../contexts/RecordsContext';
import { useRateTable, useServices } from '../../contexts/ServicesContext';
import { buildAtoChecklist } from '../../lib/tax/ato-checklist';

const GST_QUESTION_ROW = { name: 'Does G1 include GST?', displayText: 'Yes' };

export function AtoFormScreen({ route }) {
  const period = usePeriod(route.params.periodId);
  const { copyText } = useServices();
  const { updatePeriod } = useRepositories();
  const { runAction } = useAction();
  const checklist = buildAtoChecklist(period, useRateTable());
  const { summary, basSections, statementSections, totals, isNil } = checklist;
  const { copiedLabels } = period;

  async function copyEntry(entry) {
    await copyText(entry.copyText);
    if (entry.isCopied) {
      showToast(`Copied ${entry.copyText} again`);
      return;
    }
    // The tick confirms a first copy, because a toast would cover the next row.
    AccessibilityInfo.announceForAccessibility('Copied');
    await updatePeriod(period.id, {
      copiedLabels: { ...copiedLabels, [entry.key]: entry.copyText },
    });
  }

  async function clearTicks() {
    await updatePeriod(period.id, { copiedLabels: {} });
    showUndoToast('Cleared the ticks', () => updatePeriod(period.id, { copiedLabels }));
  }

  function renderSection({ id, title, entries }) {
    return (
      <RowSection key={id} title={title}>
        {entries.flatMap(entry => [
          <CopyRow
            key={entry.key}
            entry={entry}
            onPress={() => runAction(() => copyEntry(entry), 'Couldn’t copy that. Try again.')}
          />,
          entry.code === 'G1' && <LabelSubRow key="gstQuestion" subRow={GST_QUESTION_ROW} />,
        ])}
      </RowSection>
    );
  }

  const headerActions = Object.keys(copiedLabels).length > 0 && (
    <PillButton label="Clear ticks" onPress={() => runAction(clearTicks)} />
  );
  return (
    <PeriodScreen period={period} title="Copy to ATO form" headerActions={headerActions}>
      <ScrollBody>
        <CopyProgressCard period={period} checklist={checklist} />
        {!summary.isComplete && <IncompleteBanner period={period} />}
        {basSections.map(renderSection)}
        {!isNil && (
          <>
            <RowSection title="The form should then show">
              {totals.map(row => (
                <LabelRow key={row.code} row={row} />
              ))}
            </RowSection>
            <Hint>If the form leaves one of these blank, type it in.</Hint>
          </>
        )}
        {statementSections.map(renderSection)}
        {period.status === 'draft' && <FinaliseButton period={period} tone="primary" />}
      </ScrollBody>
    </PeriodScreen>
  );
}
