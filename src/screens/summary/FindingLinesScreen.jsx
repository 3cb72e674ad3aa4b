import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { FuelEntryRow } from '../../components/fuel/FuelEntryRow';
import { LineList } from '../../components/lines/LineList';
import { useLineActions } from '../../components/lines/use-line-actions';
import { ManualEntryRow } from '../../components/manual-entries/ManualEntryRow';
import { FinalisedBanner } from '../../components/periods/FinalisedBanner';
import { PeriodLinesLoader } from '../../components/periods/PeriodLinesLoader';
import { PeriodScreen } from '../../components/summary/PeriodScreen';
import { useFindings } from '../../components/summary/use-findings';
import { TransactionRow } from '../../components/transactions/TransactionRow';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { closeScreen } from '../../components/ui/close-screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { PayRunRow } from '../../components/wages/PayRunRow';
import { usePeriod } from '../../contexts/RecordsContext';
import { findCurrentFinding } from '../../lib/tax/checks/finding';

const ROW_COMPONENTS = {
  transactions: TransactionRow,
  payRuns: PayRunRow,
  fuelEntries: FuelEntryRow,
  manualEntries: ManualEntryRow,
};

/** The findings that the user fixes by adding a line. */
const MISSING_LINES_BY_KIND = {
  unreportedWages: { label: 'Add a pay', lineType: 'payRuns' },
  payGap: { label: 'Add a pay', lineType: 'payRuns' },
  fuelWithoutPurchase: {
    label: 'Add the purchase',
    lineType: 'transactions',
    params: { initialLine: { kind: 'purchase', categoryId: 'fuel' } },
  },
};

function FindingLineList({ period, lines, finding }) {
  const { openLineForm } = useLineActions(period.id);
  const missingLine = MISSING_LINES_BY_KIND[finding.kind];
  const findingLines = useMemo(() => {
    const lineIds = new Set(finding.lineIds);
    return lines[finding.lineType].filter(line => lineIds.has(line.id));
  }, [lines, finding]);

  const header = (
    <>
      <FinalisedBanner period={period} />
      <Card>
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
          {finding.title}
        </AppText>
        <AppText color="secondaryText">{finding.detail}</AppText>
      </Card>
      {missingLine && period.status === 'draft' && (
        <Button
          label={missingLine.label}
          icon={Plus}
          tone="primary"
          onPress={() => openLineForm(missingLine.lineType, missingLine.params)}
        />
      )}
    </>
  );
  return (
    <LineList
      period={period}
      lineType={finding.lineType}
      lines={findingLines}
      RowComponent={ROW_COMPONENTS[finding.lineType]}
      header={header}
    />
  );
}

function TrackedFinding({ period, lines, findings, findingId }) {
  const navigation = useNavigation();
  const [openedFinding] = useState(() => findings.find(({ id }) => id === findingId));
  const finding = openedFinding && findCurrentFinding(openedFinding, findings);
  if (finding) {
    return <FindingLineList period={period} lines={lines} finding={finding} />;
  }
  return (
    <ScrollBody>
      <EmptyState icon={BadgeCheck} title="That’s sorted" message="Nothing is left to check here.">
        <Button label="Done" onPress={() => closeScreen(navigation)} />
      </EmptyState>
    </ScrollBody>
  );
}

function FindingLoader(props) {
  const { findings } = useFindings(props.period, props.lines);
  return findings ? <TrackedFinding {...props} findings={findings} /> : <SkeletonRows />;
}

export function FindingLinesScreen({ route }) {
  const { periodId, findingId } = route.params;
  const period = usePeriod(periodId);
  return (
    <PeriodScreen period={period} title="Lines to check">
      <PeriodLinesLoader
        periodId={periodId}
        renderLines={lines => <FindingLoader period={period} lines={lines} findingId={findingId} />}
      />
    </PeriodScreen>
  );
}
