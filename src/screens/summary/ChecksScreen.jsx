import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useCallback, useMemo } from 'react';
import { FinalisedBanner } from '../../components/periods/FinalisedBanner';
import { PeriodLinesLoader } from '../../components/periods/PeriodLinesLoader';
import { FindingRow } from '../../components/summary/FindingRow';
import { PeriodScreen } from '../../components/summary/PeriodScreen';
import { useFindings } from '../../components/summary/use-findings';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/CardList';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { useAction } from '../../components/ui/use-action';
import { usePeriod, useRepositories } from '../../contexts/RecordsContext';
import { formatCount } from '../../lib/text';

function FindingList({ period, findings, footer }) {
  const sections = useMemo(
    () => [
      { key: 'required', title: 'To fix', items: findings.filter(item => !item.isAdvisory) },
      { key: 'advisory', title: 'Worth a look', items: findings.filter(item => item.isAdvisory) },
    ],
    [findings],
  );
  const renderRow = useCallback(
    finding => <FindingRow finding={finding} period={period} />,
    [period],
  );
  return (
    <CardList
      header={period.status === 'finalised' && <FinalisedBanner period={period} />}
      sections={sections}
      renderRow={renderRow}
      footer={footer}
    />
  );
}

function Checks({ period, lines }) {
  const { findings, dismissedCount } = useFindings(period, lines);
  const { updatePeriod } = useRepositories();
  const { runAction } = useAction();

  const restoreButton = dismissedCount > 0 && (
    <Button
      label={`Bring back ${formatCount(dismissedCount, 'dismissed check')}`}
      tone="primary"
      onPress={() => runAction(() => updatePeriod(period.id, { dismissedFindingIds: [] }))}
    />
  );
  if (!findings) {
    return <SkeletonRows />;
  }
  if (findings.length > 0) {
    return <FindingList period={period} findings={findings} footer={restoreButton} />;
  }
  return (
    <ScrollBody>
      <EmptyState
        icon={BadgeCheck}
        title="All clear"
        message="Tallyroo looked for duplicates, missing pays and rates, stray dates and doubtful GST claims. It can only check what you’ve entered."
      >
        {restoreButton}
      </EmptyState>
    </ScrollBody>
  );
}

export function ChecksScreen({ route }) {
  const period = usePeriod(route.params.periodId);
  return (
    <PeriodScreen period={period} title="Check before you lodge">
      <PeriodLinesLoader
        periodId={period.id}
        renderLines={lines => <Checks period={period} lines={lines} />}
      />
    </PeriodScreen>
  );
}
