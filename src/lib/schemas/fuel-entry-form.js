import { z } from 'zod/v3';
import { formatNumber } from '../decimal';
import { AMBIGUOUS_LITRES_MESSAGE, listLitreInterpretations } from '../fuel/ambiguous-litres';
import { findFuelRate } from '../tax/fuel';
import { findLookupDate } from '../tax/lookup-date';
import { createDecimalSchema, dateSchema } from './field-schemas';
import { MAX_LITRES } from './line-fields';

/** A rate above zero and below this is a rate or a pump price that was typed in dollars. */
const MIN_CENTS_PER_LITRE = 3;

const litreCountSchema = createDecimalSchema({
  decimalPlaces: 3,
  maxValue: MAX_LITRES,
  messages: {
    empty: 'Enter the litres',
    invalid: 'Enter the litres as a number, like 62.45',
    negative: 'Enter the litres without a minus sign',
    tooLarge: `The most you can enter is ${formatNumber(MAX_LITRES)} litres`,
  },
});

export const litresSchema = z
  .string()
  .refine(text => listLitreInterpretations(text).length === 0, AMBIGUOUS_LITRES_MESSAGE)
  .pipe(litreCountSchema);

export const fuelRateSchema = createDecimalSchema({
  decimalPlaces: 3,
  maxValue: 100,
  messages: {
    invalid: 'Enter the rate in cents, like 53.7',
    tooLarge: 'That’s too high for a fuel tax credit. Enter the ATO’s rate in cents, like 53.7',
  },
}).refine(
  rate => rate === null || rate === 0 || rate >= MIN_CENTS_PER_LITRE,
  'That looks like dollars. Enter the rate in cents: $0.537 is 53.7',
);

/**
 * Returns `{ tableRate, isDateRequired, isTableMissing }` for a fuel form. `tableRate` is in cents
 * per litre. It is null while the use or a required date is not chosen, and when the table has no rate.
 */
export function lookUpFuelRate(formValues, { period, rateTable }) {
  const date = findLookupDate(formValues.date, period, rateTable.fuelRates);
  const canLookUp = date !== null && formValues.category !== '';
  const tableRate = canLookUp ? findFuelRate({ ...formValues, date }, rateTable) : null;
  return {
    tableRate,
    isDateRequired: date === null,
    isTableMissing: canLookUp && tableRate === null,
  };
}

/** A form with no empty date needs no `period`. */
export function createFuelEntryFormSchema({ period, rateTable }) {
  function clearHiddenRate(formValues) {
    const { isTableMissing } = lookUpFuelRate(formValues, { period, rateTable });
    return isTableMissing ? formValues : { ...formValues, rateOverride: '' };
  }
  return z.preprocess(
    clearHiddenRate,
    z.object({
      litres: litresSchema,
      fuelType: z.string(),
      category: z.string().min(1, 'Choose how you used the fuel'),
      date: dateSchema,
      rateOverride: fuelRateSchema,
    }),
  );
}

export function toFuelEntryFormValues({
  litres,
  fuelType = 'diesel',
  category = '',
  date,
  rateOverride,
}) {
  return {
    litres: String(litres ?? ''),
    fuelType,
    category,
    date,
    rateOverride: String(rateOverride ?? ''),
  };
}
