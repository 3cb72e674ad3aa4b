import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment } from 'react';
import { DisclaimerCard } from '../../components/app/DisclaimerCard';
import { FinaliseButton } from '../../components/periods/FinaliseButton';
import { FinalisedBanner } from '../../components/periods/FinalisedBanner';
import { ChecksBanner } from '../../components/summary/ChecksBanner';
import { LabelSection } from '../../components/summary/LabelSection';
import { NetAmountCard } from '../../components/summary/NetAmountCard';
import { PeriodScreen } from '../../components/summary/PeriodScreen';
import { ShareButton } from '../../components/summary/ShareButton';
import { ActionBar } from '../../components/ui/ActionBar';
import { Button } from '../../components/ui/Button';
import { DeferredContent } from '../../components/ui/DeferredContent';
import { Hint } from '../../components/ui/Hint';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useBusiness, usePeriod } from '../../contexts/RecordsContext';
import { useRateTable } from '../../contexts/ServicesContext';
import { usePeriodSummary } from '../../contexts/use-period-summary';
import { listStatementSections } from '../../lib/tax/statement-sections';
import {
  describeNegativeSales,
  describeOnlineExtension,
  describeStatementMonths,
} from '../../lib/tax/summary-notes';
import { listSummarySections } from '../../lib/tax/summary-rows';

export function SummaryScreen({ navigation, route }) {
  const { periodId } = route.params;
  const period = usePeriod(periodId);
  const business = useBusiness(period.businessId);
  const summary = usePeriodSummary(period);
  const rateTable = useRateTable();
  const isDraft = period.status === 'draft';
  const extensionNote = describeOnlineExtension(period);
  const salesWarning = describeNegativeSales(summary);
  const statementNote = describeStatementMonths(summary);
  const sections = [
    ...listSummarySections(period, summary),
    ...listStatementSections(period, summary, rateTable),
  ];

  function openLabel(code, statementRange) {
    navigation.navigate('LabelWorking', { periodId, code, statementRange });
  }

  const footer = (
    <ActionBar>
      <Button
        label="Copy to ATO form"
        tone={isDraft ? 'primary' : 'filled'}
        onPress={() => navigation.navigate('AtoForm', { periodId })}
      />
      {isDraft && <FinaliseButton period={period} />}
    </ActionBar>
  );
  return (
    <PeriodScreen
      period={period}
      title="Summary"
      headerActions={<ShareButton business={business} period={period} summary={summary} />}
      footer={footer}
    >
      <ScrollBody>
        <NetAmountCard period={period} summary={summary} />
        <FinalisedBanner period={period} />
        <DeferredContent placeholder={null}>
          <ChecksBanner period={period} />
          {extensionNote && <Hint icon={CalendarClock}>{extensionNote}</Hint>}
          {sections.map(section => (
            <Fragment key={section.id}>
              <LabelSection
                section={section}
                onOpenLabel={code => openLabel(code, section.range)}
              />
              {section.id === 'gst' && salesWarning && (
                <Hint icon={TriangleAlert} color="warning">
                  {salesWarning}
                </Hint>
              )}
              {section.id === 'wages' && statementNote && <Hint>{statementNote}</Hint>}
            </Fragment>
          ))}
          <DisclaimerCard />
        </DeferredContent>
      </ScrollBody>
    </PeriodScreen>
  );
}
