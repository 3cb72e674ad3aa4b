import { sumBy } from '../../lib/arrays';
import { findCategory } from '../../lib/categories';
import { hasFullGst, selectReceiptPurchases } from '../../lib/import/review/answer-selection';
import { listAnswerTypes } from '../../lib/import/review/answers';
import { formatCents } from '../../lib/money';
import { formatPeriodName } from '../../lib/period-dates';
import { formatCount } from '../../lib/text';
import { CategorySheet } from '../categories/CategorySheet';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { RowSection } from '../ui/RowSection';
import { SwitchRow } from '../ui/SwitchRow';
import { useReview } from './review-context';
import { useAnswerActions } from './use-answer-actions';

function describeCategory({ categoryId, includedTransactions }, question) {
  if (!question) {
    return findCategory(categoryId)?.name ?? 'Several categories';
  }
  return question.rowCount < includedTransactions.length
    ? `Choose one for the ${formatCount(question.rowCount, 'row')} without`
    : 'What was it for?';
}

function describeReceiptGst(transactions, question) {
  if (question) {
    return `Missing for ${formatCount(question.rowCount, 'row')}`;
  }
  return hasFullGst(transactions)
    ? 'Enter it if only part has GST'
    : formatCents(sumBy(selectReceiptPurchases(transactions), line => line.invoiceGstCents));
}

function OptionRow({ title, subtitle, question, onPress }) {
  return (
    <ListRow
      aria-label={`${title}, ${question ? 'needed, ' : ''}${subtitle}`}
      title={title}
      subtitle={subtitle}
      trailing={question && <Badge label="Needed" tone="warning" />}
      hasChevron
      onPress={onPress}
    />
  );
}

/** Every answer that suits `selection`, whose rows are `group`, with its current value. */
export function AnswerOptions({ title, selection, group }) {
  const { period } = useReview();
  const actions = useAnswerActions(selection, group);
  const { includedTransactions: transactions, businessUsePercent } = group;

  function renderOption(type) {
    const question = group.questions.find(({ reason }) => reason === type);
    const renderRow = (label, subtitle, onPress = () => actions.openAnswerForm(type)) => (
      <OptionRow
        key={type}
        title={label}
        subtitle={subtitle}
        question={question}
        onPress={onPress}
      />
    );
    switch (type) {
      case 'category':
        return renderRow('Category', describeCategory(group, question), actions.openCategorySheet);
      case 'businessUse':
        return renderRow('Business use', businessUsePercent ? `${businessUsePercent}%` : 'Varies');
      case 'receiptGst':
        return renderRow('GST on the receipt', describeReceiptGst(transactions, question));
      case 'fees':
        return renderRow('Fees taken out', 'If you were paid the sale less fees');
      case 'invoiceDate':
        return renderRow('Confirm the period', `Invoiced in ${formatPeriodName(period)}`, () =>
          actions.sendAnswer({ type }),
        );
      default:
        return (
          <SwitchRow
            key={type}
            label="Charges full GST"
            hint="The GST is one eleventh of the amount"
            value={hasFullGst(transactions)}
            onChange={chargesFullGst => actions.sendAnswer({ type, chargesFullGst })}
          />
        );
    }
  }

  return (
    <>
      <RowSection title={title}>{listAnswerTypes(transactions).map(renderOption)}</RowSection>
      {actions.categorySheetProps && <CategorySheet {...actions.categorySheetProps} />}
    </>
  );
}
