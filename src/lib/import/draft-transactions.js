import { MAX_DESCRIPTION_LENGTH } from '../schemas/line-fields';
import { getFeeKey } from './import-keys';
import { categoriseRow } from './rules/categorise';
import { formatPayeeName, joinPayeeAndDetails } from './rules/payees';

/** Returns a transaction input, without an id, from a bank row and the result of `categoriseRow`. */
export function createDraft({ date, amountCents, description }, source, fields) {
  return {
    kind: fields.kind,
    date,
    description: description.slice(0, MAX_DESCRIPTION_LENGTH),
    amount: Math.abs(amountCents),
    includesGst: true,
    gstStatus: fields.gstStatus,
    categoryId: fields.categoryId,
    invoiceGstCents: fields.invoiceGstCents,
    businessUsePercent: fields.businessUsePercent,
    refundType: fields.refundType,
    reviewReasons: fields.reviewReasons,
    importId: source.importId,
    importKey: source.importKey,
    payeeKey: source.payeeKey,
  };
}

/** Returns the purchase that records the fees of `transaction`. `choice` is a rule's fields. */
export function createFeeDraft(transaction, { feeCents, payeeKey, choice }) {
  const { date, importId, importKey, reviewReasons } = transaction;
  const description = joinPayeeAndDetails(formatPayeeName(payeeKey), transaction.description);
  const facts = {
    direction: 'out',
    hasKnownFees: true,
    needsInvoiceDate: reviewReasons.includes('invoiceDate'),
  };
  return createDraft(
    { date, amountCents: feeCents, description },
    { importId, importKey: getFeeKey(importKey), payeeKey },
    categoriseRow(facts, choice),
  );
}
