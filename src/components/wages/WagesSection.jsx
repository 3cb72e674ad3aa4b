import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import { hasMonthlyStatements } from '../../lib/tax/summary';
import { LineList } from '../lines/LineList';
import { NoLinesState } from '../lines/NoLinesState';
import { useLineActions } from '../lines/use-line-actions';
import { ManualEntryLink } from '../manual-entries/ManualEntryLink';
import { useManualEntries } from '../manual-entries/use-manual-entries';
import { LabelTotalsCard } from '../periods/LabelTotalsCard';
import { Banner } from '../ui/Banner';
import { FloatingAddButton } from '../ui/FloatingAddButton';
import { MonthlyStatements } from './MonthlyStatements';
import { PayRunRow } from './PayRunRow';

export function WagesSection({ period, lines }) {
  const navigation = useNavigation();
  const { openLineForm } = useLineActions(period.id);
  const manualEntries = useManualEntries(lines, 'wages');
  const isDraft = period.status === 'draft';
  const hasLines = lines.payRuns.length + manualEntries.length > 0;
  const addPayRun = () => openLineForm('payRuns');

  const header = (
    <>
      <LabelTotalsCard period={period} codes={['W1', 'W2']} />
      {hasLines && hasMonthlyStatements(period) && <MonthlyStatements period={period} />}
      {isDraft && (
        <Banner
          icon={Repeat}
          message="Same pay every week?"
          actionLabel="Repeat a pay"
          onPress={() => navigation.navigate('RepeatPay', { periodId: period.id })}
        />
      )}
    </>
  );
  const emptyState = (
    <NoLinesState
      period={period}
      icon={Users}
      pluralNoun="pay runs"
      message="Add what you paid staff, and Tallyroo works out the tax. No staff? Skip this."
      onAdd={addPayRun}
    />
  );
  return (
    <>
      <LineList
        period={period}
        lineType="payRuns"
        lines={lines.payRuns}
        RowComponent={PayRunRow}
        manualEntries={manualEntries}
        header={header}
        emptyState={emptyState}
        footer={<ManualEntryLink period={period} section="wages" />}
      />
      {isDraft && hasLines && <FloatingAddButton onPress={addPayRun} />}
    </>
  );
}
