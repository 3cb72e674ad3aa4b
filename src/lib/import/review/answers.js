// Each answer is a function from the selected transactions, drafts or stored, to their new values.
import { AppError } from '../../app-error';
import { sumBy } from '../../arrays';
import { findCategory } from '../../categories';
import { formatCents, MAX_AMOUNT_CENTS } from '../../money';
import { calculateStandardGst, isReceiptGstTooHigh } from '../../tax/gst';
import { createFeeDraft } from '../draft-transactions';
import {
  categoriseRow,
  getDirection,
  isClaimablePurchase,
  isReportedSale,
  mayBeNetOfFees,
} from '../rules/categorise';
import { getGroupKey } from '../rules/import-rules';
import { findSuggestion } from '../rules/suggestions';
import { allocateCents } from './allocate-cents';
import { preferPending, selectFeeSales, selectReceiptPurchases } from './answer-selection';

function resolveReason(transaction, resolvedReason, changes) {
  const reviewReasons = transaction.reviewReasons.filter(reason => reason !== resolvedReason);
  return { ...transaction, ...changes, reviewReasons };
}

function findFeeCategoryId(transaction) {
  const { description, payeeKey } = transaction;
  return getDirection(transaction) === 'in'
    ? findSuggestion(description, 'in', payeeKey).feeCategoryId
    : null;
}

/** Applies `choice` and keeps what is already known of the fees, invoice date and refund type. */
function recategoriseTransaction(transaction, choice, { gstBasis, findFeeLine }) {
  const { gstStatus, reviewReasons } = transaction;
  const feeCategoryId = findFeeCategoryId(transaction);
  const facts = {
    direction: getDirection(transaction),
    feeCategoryId,
    hasKnownFees:
      findFeeLine(transaction) !== undefined ||
      (!reviewReasons.includes('fees') && mayBeNetOfFees(transaction, feeCategoryId)),
    needsInvoiceDate:
      gstStatus === 'excluded' ? gstBasis === 'accrual' : reviewReasons.includes('invoiceDate'),
  };
  const fields = categoriseRow(facts, choice);
  const refundType = fields.kind === transaction.kind ? transaction.refundType : fields.refundType;
  return { ...transaction, ...fields, refundType };
}

function answerCategory(transactions, { categoryId, businessUsePercent }, context) {
  const { asksBusinessUse } = findCategory(categoryId);
  return preferPending(transactions, 'category').map(transaction => {
    const percent = businessUsePercent ?? transaction.businessUsePercent;
    if (transaction.categoryId === categoryId && !transaction.reviewReasons.includes('category')) {
      return { ...transaction, businessUsePercent: percent };
    }
    const choice = {
      categoryId,
      businessUsePercent: asksBusinessUse ? percent : businessUsePercent,
    };
    return recategoriseTransaction(transaction, choice, context);
  });
}

function answerBusinessUse(transactions, { businessUsePercent }) {
  return transactions
    .filter(({ kind }) => kind === 'purchase')
    .map(transaction => ({ ...transaction, businessUsePercent }));
}

function answerFullGst(transactions, { chargesFullGst }, context) {
  const purchases = transactions.filter(isClaimablePurchase);
  const selection = chargesFullGst
    ? preferPending(purchases, 'receiptGst')
    : purchases.filter(({ invoiceGstCents }) => invoiceGstCents === null);
  return selection.map(transaction => {
    const { categoryId, businessUsePercent } = transaction;
    const choice = { categoryId, businessUsePercent, chargesFullGst };
    return recategoriseTransaction(transaction, choice, context);
  });
}

function answerReceiptGst(transactions, { gstCents }, { rateTable }) {
  const purchases = selectReceiptPurchases(transactions);
  const amount = sumBy(purchases, purchase => purchase.amount);
  const receipt = { amount, includesGst: true, invoiceGstCents: gstCents };
  if (isReceiptGstTooHigh(receipt, rateTable)) {
    const maxCents = calculateStandardGst(receipt, rateTable);
    throw new AppError(
      'receiptGstTooHigh',
      `gstCents must be at most ${maxCents}, received ${gstCents}`,
      `The GST in ${formatCents(amount)} can’t be more than ${formatCents(maxCents)}.`,
    );
  }
  const shares = allocateCents(
    gstCents,
    purchases.map(purchase => purchase.amount),
  );
  return purchases.map((purchase, index) =>
    resolveReason(purchase, 'receiptGst', { invoiceGstCents: shares[index] }),
  );
}

function createPayoutFee(sale, feeCents, { findFeeLine, rulesByGroupKey }) {
  const previousFee = findFeeLine(sale);
  const payeeKey = previousFee?.payeeKey ?? `${sale.payeeKey} fees`;
  const categoryId = previousFee?.categoryId ?? findFeeCategoryId(sale) ?? 'platformFees';
  const choice = rulesByGroupKey.get(getGroupKey('out', payeeKey)) ?? { categoryId };
  return { ...previousFee, ...createFeeDraft(sale, { feeCents, payeeKey, choice }) };
}

/** Replaces any earlier fees, so that each sale less its fee always equals the bank's deposit. */
function answerFees(transactions, { feeCents }, context) {
  const sales = selectFeeSales(transactions);
  const deposits = sales.map(sale => sale.amount - (context.findFeeLine(sale)?.amount ?? 0));
  const shares = allocateCents(feeCents, deposits);
  return sales.flatMap((sale, index) => {
    const amount = deposits[index] + shares[index];
    if (amount > MAX_AMOUNT_CENTS) {
      throw new AppError(
        'feesTooHigh',
        `amount with fees must be at most ${MAX_AMOUNT_CENTS}, received ${amount}`,
        `These fees take a sale over ${formatCents(MAX_AMOUNT_CENTS)}. Check the amount.`,
      );
    }
    return [resolveReason(sale, 'fees', { amount }), createPayoutFee(sale, shares[index], context)];
  });
}

function answerInvoiceDate(transactions, _answer, { findFeeLine }) {
  return [...transactions, ...transactions.map(findFeeLine)]
    .filter(transaction => transaction?.reviewReasons.includes('invoiceDate'))
    .map(transaction => resolveReason(transaction, 'invoiceDate'));
}

/** Each returns the changed and new transactions. A fee line of zero cents is one to remove. */
export const ANSWER_HANDLERS = {
  category: answerCategory,
  businessUse: answerBusinessUse,
  fullGst: answerFullGst,
  receiptGst: answerReceiptGst,
  fees: answerFees,
  invoiceDate: answerInvoiceDate,
};

/** Returns the types of answer that make sense for `transactions`, whether required or optional. */
export function listAnswerTypes(transactions) {
  const purchases = transactions.filter(isClaimablePurchase);
  const isAvailable = {
    category: true,
    businessUse: purchases.length > 0,
    fullGst: purchases.some(({ categoryId }) => findCategory(categoryId)?.needsReceiptGst),
    receiptGst: purchases.length > 0,
    fees: transactions.some(isReportedSale),
    invoiceDate: transactions.some(({ reviewReasons }) => reviewReasons.includes('invoiceDate')),
  };
  return Object.keys(ANSWER_HANDLERS).filter(type => isAvailable[type]);
}
