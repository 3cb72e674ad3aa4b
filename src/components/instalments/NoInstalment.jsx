import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { isInstalmentPeriod } from '../../lib/tax/instalments';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { INSTALMENT_MONTHS_TEXT } from './InstalmentMonthHint';
import { useInstalmentActions } from './use-instalment-actions';

const INTRODUCTION =
  'It prepays your own income tax. You have one only if the ATO printed an instalment amount or rate on your BAS.';

export function NoInstalment({ period }) {
  const { openForm } = useInstalmentActions(period);
  const isExpected = isInstalmentPeriod(period);
  return (
    <EmptyState
      icon={CalendarClock}
      title={isExpected ? 'No PAYG instalment' : 'No instalment this month'}
      message={isExpected ? INTRODUCTION : INSTALMENT_MONTHS_TEXT}
    >
      {period.status === 'draft' && (
        <Button
          label="Add instalment"
          icon={Plus}
          tone={isExpected ? 'filled' : 'primary'}
          onPress={openForm}
        />
      )}
    </EmptyState>
  );
}
