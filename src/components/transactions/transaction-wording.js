import { GST_STATUS_NAMES, KIND_NAMES } from '../../lib/transactions/transaction-text';
import { toOptions } from '../forms/choice-options';

export const KIND_OPTIONS = toOptions(KIND_NAMES);
export const GST_STATUS_OPTIONS = toOptions(GST_STATUS_NAMES);

export const HINT_BY_GST_STATUS = {
  taxable: 'Has 10% GST, like most goods and services.',
  gstFree: 'Has no GST, like basic food, exports and most health care.',
  inputTaxed: 'Has no GST, like bank interest and residential rent.',
  excluded: 'Transfers, loans, drawings, wages, super and ATO payments.',
};

const INVOICE_WORDING = {
  amountLabel: 'Invoice amount',
  dateLabel: 'Invoice date',
  dateHint: 'If a payment came before the invoice, use its date.',
};
const WORDING_BY_BASIS = {
  cash: {
    sale: { amountLabel: 'Amount received', dateLabel: 'Date received' },
    purchase: { amountLabel: 'Amount paid', dateLabel: 'Date paid' },
    refund: { amountLabel: 'Amount refunded', dateLabel: 'Date refunded' },
  },
  accrual: {
    sale: INVOICE_WORDING,
    purchase: INVOICE_WORDING,
    refund: {
      amountLabel: 'Amount credited or written off',
      dateLabel: 'Adjustment date',
      dateHint: 'Use the date of the credit note or write-off.',
    },
  },
};

/** Returns `{ amountLabel, dateLabel, dateHint }` for the form's values. */
export function getBasisWording({ kind, refundType }, gstBasis) {
  return WORDING_BY_BASIS[gstBasis][refundType === 'none' ? kind : 'refund'];
}

/** Returns the `label`, `hint` and `options` of the refund field. Only accrual has bad debts. */
export function getRefundWording(kind, gstBasis) {
  const isAccrual = gstBasis === 'accrual';
  const refundHint =
    kind === 'sale' ? 'Money you gave back to a customer' : 'Money a supplier gave back to you';
  return {
    label: isAccrual ? 'Refund or bad debt' : 'Refund',
    hint: isAccrual ? `${refundHint}, or an invoice written off.` : `${refundHint}.`,
    options: toOptions({
      none: 'No',
      samePeriod: `For a ${kind} on this BAS`,
      priorPeriod: `For a ${kind} on an earlier BAS`,
    }),
  };
}
