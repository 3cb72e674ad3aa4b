import { useRateTable } from '../../contexts/ServicesContext';
import { formatCents } from '../../lib/money';
import { describeTransactionEffect } from '../../lib/tax/describe-transaction';
import { isGstUnderReview } from '../../lib/transactions/form-values';
import { ResultLine } from '../lines/ResultLine';

const PROMPT_BY_FIELD_NAME = {
  amount: 'Enter an amount to see what it does to your BAS',
  description: 'Shorten the description to see the result',
  businessUsePercent: 'Enter the business use to see what you can claim',
  receiptGst: 'Enter the receipt’s GST to see the result',
};

/** `parseResult` is the result of the form schema's `safeParse` for the current values. */
export function TransactionResult({ parseResult }) {
  const rateTable = useRateTable();
  const { data: transaction, error } = parseResult;
  if (error) {
    return <ResultLine tone="neutral" message={PROMPT_BY_FIELD_NAME[error.issues[0].path[0]]} />;
  }
  if (isGstUnderReview(transaction) && transaction.invoiceGstCents === 0) {
    return <ResultLine tone="warning" message="No GST is claimed until you review this row" />;
  }
  const { labelCode, cents, text } = describeTransactionEffect(transaction, rateTable);
  return (
    <ResultLine
      code={labelCode}
      message={text}
      value={labelCode && formatCents(cents)}
      tone={labelCode ? 'primary' : 'neutral'}
    />
  );
}
