import Check from 'lucide-react-native/icons/check';
import { formatPeriodName } from '../../lib/period-dates';
import { formatCount } from '../../lib/text';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { useAction } from '../ui/use-action';
import { useReview } from './review-context';
import { useAnswerSubmit } from './use-answer-submit';

/** Asks an accrual-basis business to confirm the period of `rowCount` rows at once. */
export function InvoiceDateCard({ rowCount }) {
  const { period } = useReview();
  const submitAnswer = useAnswerSubmit({});
  const { runAction, isRunning } = useAction();
  if (rowCount === 0 || period.status !== 'draft') {
    return null;
  }
  return (
    <Card>
      <AppText variant="label">{`Were these invoiced in ${formatPeriodName(period)}?`}</AppText>
      <AppText variant="caption" color="secondaryText">
        You report GST by invoice date. Open a payee to leave out rows that were invoiced earlier,
        or that you’ve already entered.
      </AppText>
      <Button
        label={`Yes, confirm ${formatCount(rowCount, 'row')}`}
        icon={Check}
        tone="primary"
        isBusy={isRunning}
        onPress={() => runAction(() => submitAnswer({ type: 'invoiceDate' }))}
      />
    </Card>
  );
}
