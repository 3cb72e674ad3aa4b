import { StyleSheet, View } from 'react-native';
import { FuelSection } from '../../components/fuel/FuelSection';
import { InstalmentsSection } from '../../components/instalments/InstalmentsSection';
import { FinaliseButton } from '../../components/periods/FinaliseButton';
import { FinalisedBanner } from '../../components/periods/FinalisedBanner';
import { PeriodLinesLoader } from '../../components/periods/PeriodLinesLoader';
import { StatusBadge } from '../../components/periods/StatusBadge';
import { WorkspaceMenu } from '../../components/periods/WorkspaceMenu';
import { GstSection } from '../../components/transactions/GstSection';
import { ActionBar } from '../../components/ui/ActionBar';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { SectionTabs } from '../../components/ui/SectionTabs';
import { WagesSection } from '../../components/wages/WagesSection';
import { useBusiness, usePeriod } from '../../contexts/RecordsContext';
import { formatPeriodName } from '../../lib/period-dates';
import { spacing } from '../../theme/tokens';

const SECTIONS = [
  { value: 'gst', label: 'GST', Section: GstSection },
  { value: 'wages', label: 'Wages', Section: WagesSection },
  { value: 'instalments', label: 'Instalments', Section: InstalmentsSection },
  { value: 'fuel', label: 'Fuel', Section: FuelSection },
];

export function WorkspaceScreen({ navigation, route }) {
  const { periodId, section = 'gst' } = route.params;
  const period = usePeriod(periodId);
  const business = useBusiness(period.businessId);
  const { Section } = SECTIONS.find(({ value }) => value === section);
  const isDraft = period.status === 'draft';

  const headerActions = (
    <>
      <StatusBadge period={period} />
      <WorkspaceMenu period={period} section={section} />
    </>
  );
  const footer = (
    <ActionBar>
      {isDraft && <FinaliseButton period={period} tone="primary" />}
      <Button label="Summary" onPress={() => navigation.navigate('Summary', { periodId })} />
    </ActionBar>
  );
  return (
    <Screen
      title={formatPeriodName(period)}
      subtitle={business.name}
      headerActions={headerActions}
      footer={footer}
    >
      <SectionTabs
        tabs={SECTIONS}
        value={section}
        onChange={value => navigation.setParams({ section: value })}
      />
      {!isDraft && (
        <View style={styles.banner}>
          <FinalisedBanner period={period} />
        </View>
      )}
      <PeriodLinesLoader
        periodId={periodId}
        renderLines={lines => <Section period={period} lines={lines} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
