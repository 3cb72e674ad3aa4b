import { Fragment } from 'react';
import { AccessibilityInfo } from 'react-native';
import { FinaliseButton } from '../../components/periods/FinaliseButton';
import { AtoFormSection } from '../../components/summary/AtoFormSection';
import { CopyProgressCard } from '../../components/summary/CopyProgressCard';
import { IncompleteBanner } from '../../components/summary/IncompleteBanner';
import { LabelRow } from '../../components/summary/LabelRow';
import { PeriodScreen } from '../../components/summary/PeriodScreen';
import { DeferredContent } from '../../components/ui/DeferredContent';
import { Hint } from '../../components/ui/Hint';
import { PillButton } from '../../components/ui/Pill';
import { RowSection } from '../../components/ui/RowSection';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { showToast, showUndoToast } from '../../components/ui/toasts';
import { useAction } from '../../components/ui/use-action';
import { usePeriod, useRepositories } from '../../contexts/RecordsContext';
import { useRateTable, useServices } from '../../contexts/ServicesContext';
import { buildAtoForm, describeInstalmentChoice } from '../../lib/tax/ato-form';

export function AtoFormScreen({ navigation, route }) {
  const period = usePeriod(route.params.periodId);
  const { copyText } = useServices();
  const { updatePeriod } = useRepositories();
  const { runAction } = useAction();
  const atoForm = buildAtoForm(period, useRateTable());
  const { basSections, statementSections, totals, isComplete, isNil } = atoForm;
  const instalmentNote = describeInstalmentChoice(period);
  const { copiedLabels } = period;

  async function copyFigure(row) {
    await copyText(row.copyText);
    if (row.isCopied) {
      showToast(`Copied ${row.copyText} again`);
      return;
    }
    // The tick confirms a first copy, because a toast would cover the next row.
    AccessibilityInfo.announceForAccessibility('Copied');
    await updatePeriod(period.id, {
      copiedLabels: { ...copiedLabels, [row.key]: row.copyText },
    });
  }

  async function clearTicks() {
    await updatePeriod(period.id, { copiedLabels: {} });
    showUndoToast('Cleared the ticks', () => updatePeriod(period.id, { copiedLabels }));
  }

  function renderSection(section) {
    return (
      <Fragment key={section.id}>
        <AtoFormSection
          section={section}
          onCopy={row => runAction(() => copyFigure(row), 'Couldn’t copy that. Try again.')}
          onOpenInstalment={() => navigation.navigate('InstalmentForm', { periodId: period.id })}
        />
        {section.id === 'instalments' && instalmentNote && <Hint>{instalmentNote}</Hint>}
      </Fragment>
    );
  }

  const headerActions = Object.keys(copiedLabels).length > 0 && (
    <PillButton label="Clear ticks" onPress={() => runAction(clearTicks)} />
  );
  return (
    <PeriodScreen period={period} title="Copy to ATO form" headerActions={headerActions}>
      <ScrollBody>
        <CopyProgressCard period={period} atoForm={atoForm} />
        {!isComplete && <IncompleteBanner period={period} />}
        {basSections.map(renderSection)}
        <DeferredContent placeholder={null}>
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
        </DeferredContent>
      </ScrollBody>
    </PeriodScreen>
  );
}
