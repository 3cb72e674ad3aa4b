import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useLineActions } from '../../components/lines/use-line-actions';
import { PeriodLinesLoader } from '../../components/periods/PeriodLinesLoader';
import { ContributionRow } from '../../components/summary/ContributionRow';
import { PeriodScreen } from '../../components/summary/PeriodScreen';
import { WorkingHeader } from '../../components/summary/WorkingHeader';
import { WorkingSums } from '../../components/summary/WorkingSums';
import { ActionBar } from '../../components/ui/ActionBar';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/CardList';
import { Hint } from '../../components/ui/Hint';
import { usePeriod } from '../../contexts/RecordsContext';
import { useRoundSummary } from '../../contexts/use-period-summary';
import { formatLabelTitle } from '../../lib/bas-labels';
import { sortByDate } from '../../lib/dates';
import { buildLabelWorking } from '../../lib/tax/label-working';
import { selectStatementRecords } from '../../lib/tax/statement-sections';
import { isInstalmentFormLabel } from '../../lib/tax/summary-rows';

function getContributionKey({ line }) {
  return line.id;
}

function LabelWorking({ period, lines, code, statementRange }) {
  const navigation = useNavigation();
  const roundSummary = useRoundSummary();
  const { openLineForm } = useLineActions(period.id);

  const working = useMemo(() => {
    const periodRecords = { period, ...lines };
    const records = statementRange
      ? selectStatementRecords(periodRecords, statementRange)
      : periodRecords;
    return buildLabelWorking(code, records, { roundSummary });
  }, [code, period, lines, statementRange, roundSummary]);
  const sections = useMemo(() => {
    const items = sortByDate(working.contributions, ({ line }) => line.date).reverse();
    return [{ key: 'lines', title: 'The lines behind it', items }];
  }, [working]);
  const renderRow = useCallback(
    contribution => (
      <ContributionRow
        contribution={contribution}
        onPress={() => openLineForm(contribution.lineType, { lineId: contribution.line.id })}
      />
    ),
    [openLineForm],
  );

  function openComponent(componentCode) {
    // A second tap during the transition would otherwise push the screen twice.
    if (navigation.isFocused()) {
      navigation.push('LabelWorking', { periodId: period.id, code: componentCode, statementRange });
    }
  }

  const { contributions, components, steps } = working;
  const isEmpty = contributions.length + components.length + steps.length === 0 && !working.isInUse;
  const header = (
    <>
      <WorkingHeader working={working} period={period} />
      <WorkingSums working={working} onOpenLabel={openComponent} />
      {isEmpty && <Hint>Nothing in this period adds to this label.</Hint>}
    </>
  );
  return (
    <CardList
      header={header}
      sections={sections}
      renderRow={renderRow}
      getItemKey={getContributionKey}
    />
  );
}

/** With the `statementRange` param, it shows the label of that month's instalment activity statement. */
export function LabelWorkingScreen({ navigation, route }) {
  const { periodId, code, statementRange } = route.params;
  const period = usePeriod(periodId);

  const footer = isInstalmentFormLabel(code) && (
    <ActionBar>
      <Button
        label={period.status === 'draft' ? 'Edit instalment' : 'View instalment'}
        tone="primary"
        onPress={() => navigation.navigate('InstalmentForm', { periodId })}
      />
    </ActionBar>
  );
  return (
    <PeriodScreen
      period={{ ...period, ...statementRange }}
      title={formatLabelTitle(code)}
      footer={footer}
    >
      <PeriodLinesLoader
        periodId={periodId}
        renderLines={lines => (
          <LabelWorking period={period} lines={lines} code={code} statementRange={statementRange} />
        )}
      />
    </PeriodScreen>
  );
}
