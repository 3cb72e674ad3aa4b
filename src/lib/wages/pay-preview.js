import { amountSchema, parseOrNull } from '../schemas/field-schemas';
import { applyPayeeRules, findTableDate, isTableMissing } from '../tax/payee-rules';
import { calculateWithholding, getWithheldCents } from '../tax/withholding';

function splitPay(grossCents, withheldCents) {
  const isKnown = grossCents !== null && withheldCents !== null;
  const isValid = isKnown && withheldCents <= grossCents;
  return {
    grossCents,
    withheldCents: isValid ? withheldCents : null,
    takeHomeCents: isValid ? grossCents - withheldCents : null,
    isWithheldAboveGross: isKnown && !isValid,
  };
}

/**
 * Returns the result of a pay form while it is typed. An amount is null until it is known.
 * `tableCents` is the tax table's amount, and `withheldCents` is the one that would be saved.
 */
export function previewPay(formValues, { period, rateTable }) {
  const pay = applyPayeeRules(formValues);
  const gross = parseOrNull(amountSchema, pay.gross);
  const date = findTableDate(pay, period, rateTable);
  const tableCents =
    gross === null || date === null
      ? null
      : calculateWithholding({ ...pay, gross, date }, rateTable);
  const isEdited = pay.withheldOverride.trim() !== '';
  return {
    ...splitPay(gross, isEdited ? parseOrNull(amountSchema, pay.withheldOverride) : tableCents),
    tableCents,
    isEdited,
    isDateRequired: date === null,
    isTableMissing: isTableMissing(pay, period, rateTable),
  };
}

/** Returns the shape of `previewPay` from stored figures, which a newer rate table cannot change. */
export function previewStoredPay(payRun) {
  return {
    ...splitPay(payRun.gross, getWithheldCents(payRun)),
    tableCents: payRun.withheldCalc,
    isEdited: payRun.withheldOverride !== null,
    isDateRequired: false,
    isTableMissing: payRun.withheldCalc === null,
  };
}
