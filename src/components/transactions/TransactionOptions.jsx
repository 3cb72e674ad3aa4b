import { FULL_BUSINESS_USE, getFieldVisibility } from '../../lib/transactions/form-values';
import { MoreOptions } from '../forms/MoreOptions';
import { SelectField } from '../forms/SelectField';
import { MoneyField } from '../forms/TextField';
import { useErrorRefresh } from '../forms/use-error-refresh';
import { BusinessUseField } from './BusinessUseField';
import { ReceiptGstFields } from './ReceiptGstFields';
import { getRefundWording } from './transaction-wording';

/** Receipt GST, business use and refund: shown if the category needs them, else under More options. */
export function TransactionOptions({ values, gstBasis }) {
  const { kind, categoryId, businessUsePercent, receiptGst, hasFullGst, refundType } = values;
  const { hasGst, hasBusinessUse, asksBusinessUse, asksReceiptGst } = getFieldVisibility(values);
  const isBusinessUseCollapsed = hasBusinessUse && !asksBusinessUse;
  const isReceiptGstCollapsed = hasGst && !asksReceiptGst;
  const refundWording = getRefundWording(kind, gstBasis);
  useErrorRefresh('receiptGst');

  const fieldNames = [
    isBusinessUseCollapsed && 'businessUsePercent',
    isReceiptGstCollapsed && 'receiptGst',
  ];
  const summaryParts = [
    isBusinessUseCollapsed &&
      !['', FULL_BUSINESS_USE].includes(businessUsePercent) &&
      `${businessUsePercent}% business use`,
    isReceiptGstCollapsed && receiptGst !== '' && 'GST from receipt',
    refundType !== 'none' && refundWording.label,
  ];
  return (
    <>
      {asksReceiptGst && <ReceiptGstFields hasFullGst={hasFullGst} />}
      {asksBusinessUse && <BusinessUseField categoryId={categoryId} />}
      <MoreOptions
        summary={summaryParts.filter(Boolean).join(' · ')}
        fieldNames={fieldNames.filter(Boolean)}
      >
        {isBusinessUseCollapsed && <BusinessUseField categoryId={categoryId} />}
        {isReceiptGstCollapsed && (
          <MoneyField
            name="receiptGst"
            label="GST on the receipt"
            hint="Only when part of the amount has no GST, as in a till total."
            placeholder="Optional"
          />
        )}
        <SelectField name="refundType" {...refundWording} />
      </MoreOptions>
    </>
  );
}
