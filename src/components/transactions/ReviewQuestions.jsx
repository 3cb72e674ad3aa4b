import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { getDirection } from '../../lib/import/rules/categorise';
import { REVIEW_REASONS } from '../../lib/schemas/line-fields';
import { formatPeriodName } from '../../lib/period-dates';
import { SwitchField } from '../forms/SwitchField';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { RowSection } from '../ui/RowSection';

const TITLE_BY_REASON = {
  category: 'Choose a category',
  receiptGst: 'Enter the GST on the receipt',
  fees: 'Enter the fees taken out',
  invoiceDate: 'Check the invoice date',
};

function describeReason(reason, line) {
  switch (reason) {
    case 'fees':
      return line.reviewReasons.includes('fees')
        ? 'GST is due on the sale before fees.'
        : 'Save, then open the rows to review.';
    case 'invoiceDate':
      return 'Confirm the period, or change the date.';
    default:
      return getDirection(line) === 'out'
        ? 'Until then, no GST is claimed.'
        : 'Until then, all of it counts as taxable.';
  }
}

function QuestionRow({ reason, line, isPending, onPress }) {
  const title = TITLE_BY_REASON[reason];
  const subtitle = describeReason(reason, line);
  return (
    <ListRow
      role={onPress ? 'button' : 'group'}
      aria-label={`${title}, ${isPending ? 'unanswered' : 'answered'}`}
      accessibilityHint={subtitle}
      leading={
        <Icon
          source={isPending ? TriangleAlert : CircleCheck}
          color={isPending ? 'warning' : 'positive'}
        />
      }
      title={title}
      titleColor={isPending ? 'warning' : 'positive'}
      subtitle={subtitle}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}

/** An imported line's review reasons, each pending or answered. Renders nothing without any. */
export function ReviewQuestions({ period, line, pendingReasons }) {
  const navigation = useNavigation();
  const reasons = REVIEW_REASONS.filter(
    reason => line.reviewReasons.includes(reason) || pendingReasons.includes(reason),
  );
  const canEnterFees = period.status === 'draft' && line.reviewReasons.includes('fees');
  // Fees change this line's amount, so the form closes and cannot save its stale copy over them.
  const openReview = () => navigation.popTo('ImportReview', { periodId: period.id });

  if (reasons.length === 0) {
    return null;
  }
  return (
    <RowSection title="To review">
      {reasons.map(reason => (
        <QuestionRow
          key={reason}
          reason={reason}
          line={line}
          isPending={pendingReasons.includes(reason)}
          onPress={reason === 'fees' && canEnterFees ? openReview : undefined}
        />
      ))}
      {reasons.includes('invoiceDate') && (
        <SwitchField
          name="isInvoiceDateConfirmed"
          label={`Invoiced in ${formatPeriodName(period)}`}
        />
      )}
    </RowSection>
  );
}
