import { FigureField } from '../../components/forms/FigureField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSchemaForm } from '../../components/forms/use-schema-form';
import { useAnswerSubmit } from '../../components/import/use-answer-submit';
import { useSelectedGroup } from '../../components/import/use-selected-group';
import { BusinessUseField } from '../../components/transactions/BusinessUseField';
import { RowCard } from '../../components/ui/Card';
import { Hint } from '../../components/ui/Hint';
import { ListRow } from '../../components/ui/ListRow';
import { useDiscardGuard } from '../../components/ui/use-discard-guard';
import { sumBy } from '../../lib/arrays';
import { selectFeeSales, selectReceiptPurchases } from '../../lib/import/review/answer-selection';
import { formatCents } from '../../lib/money';
import { ANSWER_FORM_SCHEMAS } from '../../lib/schemas/import-answer-form';
import { formatCount } from '../../lib/text';

const AMOUNT_QUESTIONS = {
  receiptGst: {
    title: 'GST on the receipt',
    fieldName: 'gstCents',
    label: 'Total GST',
    errorCode: 'receiptGstTooHigh',
    selectRows: selectReceiptPurchases,
    hint: 'Copy the GST from the tax invoice. For several rows, add up the GST on all their receipts.',
  },
  fees: {
    title: 'Fees taken out',
    fieldName: 'feeCents',
    label: 'Total fees',
    errorCode: 'feesTooHigh',
    selectRows: selectFeeSales,
    hint: 'Find them on the payout statement, including any GST. They’re added back to your sales, and recorded as a purchase.',
  },
};

function AmountFields({ question, transactions }) {
  const rows = question.selectRows(transactions);
  return (
    <>
      <RowCard>
        <FigureField name={question.fieldName} label={question.label} autoFocus />
        <ListRow
          title={`For ${formatCount(rows.length, 'row')}`}
          value={formatCents(sumBy(rows, ({ amount }) => amount))}
        />
      </RowCard>
      <Hint>{question.hint}</Hint>
    </>
  );
}

/** The form for an answer that the user types: business use, the receipt's GST or fees. */
export function AnswerFormScreen({ route }) {
  const { selection, type } = route.params;
  const group = useSelectedGroup(selection);
  const submitAnswer = useAnswerSubmit(selection);
  const form = useSchemaForm(ANSWER_FORM_SCHEMAS[type], {
    gstCents: '',
    feeCents: '',
    businessUsePercent: String(group.businessUsePercent ?? ''),
    businessDistance: '',
    totalDistance: '',
  });
  const leaveWithoutPrompt = useDiscardGuard(form.formState.isDirty);
  const question = AMOUNT_QUESTIONS[type];

  async function saveAnswer(values) {
    try {
      await submitAnswer({ type, ...values });
      leaveWithoutPrompt();
    } catch (error) {
      if (!question || error.code !== question.errorCode) {
        throw error;
      }
      form.setError(question.fieldName, { message: error.userMessage }, { shouldFocus: true });
    }
  }

  return (
    <FormScreen
      title={question?.title ?? 'Business use'}
      subtitle={group.payeeName}
      form={form}
      onSave={saveAnswer}
    >
      {question ? (
        <AmountFields question={question} transactions={group.includedTransactions} />
      ) : (
        <BusinessUseField
          categoryId={group.categoryId}
          hint="You claim only this share of the GST."
        />
      )}
    </FormScreen>
  );
}
