import { CategoryField } from '../../components/categories/CategoryField';
import { DateField } from '../../components/forms/DateField';
import { Field, FieldRow } from '../../components/forms/Field';
import { FigureField } from '../../components/forms/FigureField';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { SelectField } from '../../components/forms/SelectField';
import { SwitchField } from '../../components/forms/SwitchField';
import { LineForm } from '../../components/lines/LineForm';
import { useLineRoute } from '../../components/lines/use-line-route';
import { DescriptionField } from '../../components/transactions/DescriptionField';
import { ReviewQuestions } from '../../components/transactions/ReviewQuestions';
import { TaxInvoiceHint } from '../../components/transactions/TaxInvoiceHint';
import {
  getBasisWording,
  GST_STATUS_OPTIONS,
  HINT_BY_GST_STATUS,
  KIND_OPTIONS,
} from '../../components/transactions/transaction-wording';
import { TransactionOptions } from '../../components/transactions/TransactionOptions';
import { TransactionResult } from '../../components/transactions/TransactionResult';
import { useTransactionForm } from '../../components/transactions/use-transaction-form';
import { RowCard } from '../../components/ui/Card';
import { useRecentLines } from '../../contexts/use-recent-lines';
import { findCategory } from '../../lib/categories';
import {
  getChangesForCategory,
  getChangesForKind,
  getChangesForSuggestion,
  getFieldVisibility,
  getNextTransactionValues,
} from '../../lib/transactions/form-values';

export function TransactionFormScreen() {
  const lineRoute = useLineRoute('transactions');
  const { period, line } = lineRoute;
  const { form, values, parseResult, applyChanges } = useTransactionForm(lineRoute);
  const recentTransactions = useRecentLines(period.businessId, 'transactions');
  const { amountLabel, dateLabel, dateHint } = getBasisWording(values, period.gstBasis);
  const category = findCategory(values.categoryId);

  function changeCategory(selectedCategory) {
    applyChanges(getChangesForCategory(selectedCategory, values, { line, recentTransactions }));
  }

  return (
    <LineForm
      lineRoute={lineRoute}
      form={form}
      getNextFormValues={getNextTransactionValues}
      firstFieldName="amount"
      result={<TransactionResult parseResult={parseResult} />}
    >
      {line && (
        <ReviewQuestions
          period={period}
          line={line}
          pendingReasons={(parseResult.data ?? line).reviewReasons}
        />
      )}
      <SegmentedField
        name="kind"
        label="Type"
        isLabelHidden
        options={KIND_OPTIONS}
        onChange={kind => applyChanges(getChangesForKind({ ...values, kind }))}
      />
      <RowCard>
        <FigureField
          name="amount"
          label={amountLabel}
          nextFieldName="description"
          autoFocus={!line}
        />
        {getFieldVisibility(values).hasGst && (
          <SwitchField name="includesGst" label="Includes GST" />
        )}
      </RowCard>
      <DescriptionField
        description={values.description}
        canSuggest={!line}
        recentTransactions={recentTransactions}
        onSelect={transaction => applyChanges(getChangesForSuggestion(transaction))}
      />
      <Field hint={dateHint}>
        <FieldRow>
          <CategoryField
            category={category}
            kind={values.kind}
            recentTransactions={recentTransactions}
            onChange={changeCategory}
          />
          <DateField name="date" label={dateLabel} period={period} />
        </FieldRow>
      </Field>
      <SelectField
        name="gstStatus"
        label="GST status"
        hint={
          category?.gstStatus === values.gstStatus
            ? category.hint
            : HINT_BY_GST_STATUS[values.gstStatus]
        }
        options={GST_STATUS_OPTIONS}
      />
      <TransactionOptions values={values} gstBasis={period.gstBasis} />
      {parseResult.success && <TaxInvoiceHint transaction={parseResult.data} />}
    </LineForm>
  );
}
