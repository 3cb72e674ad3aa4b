import { parseOrNull } from '../schemas/field-schemas';
import { fuelRateSchema, litresSchema, lookUpFuelRate } from '../schemas/fuel-entry-form';
import { calculateFuelCredit, isFuelRateMissing } from '../tax/fuel';

/** Returns the result of a fuel form while it is typed. A number is null until it is known. */
export function previewFuelEntry(formValues, { period, rateTable }) {
  const { tableRate, ...lookup } = lookUpFuelRate(formValues, { period, rateTable });
  const litres = parseOrNull(litresSchema, formValues.litres);
  const centsPerLitre = lookup.isTableMissing
    ? parseOrNull(fuelRateSchema, formValues.rateOverride)
    : tableRate;
  const creditCents =
    litres === null || centsPerLitre === null ? null : calculateFuelCredit(litres, centsPerLitre);
  return { litres, centsPerLitre, creditCents, ...lookup };
}

/** Returns the shape of `previewFuelEntry` from stored figures, which a newer rate table cannot change. */
export function previewStoredFuelEntry(fuelEntry) {
  return {
    litres: fuelEntry.litres,
    centsPerLitre: fuelEntry.rateCentsPerLitre,
    creditCents: fuelEntry.creditCents,
    isDateRequired: false,
    isTableMissing: isFuelRateMissing(fuelEntry) || fuelEntry.rateOverride !== null,
  };
}
