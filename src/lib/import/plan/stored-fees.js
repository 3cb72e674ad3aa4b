// Deleting a payout's sale leaves its fee line stored, so importing that row again adds no fee line.
import { AppError } from '../../app-error';

function assertInPeriod(feeLine, period) {
  if (feeLine.periodId !== period.id) {
    throw new AppError(
      'feeInOtherPeriod',
      `periodId of fee line ${feeLine.id} must be ${period.id}, received ${feeLine.periodId}`,
      'Fees for this payout are already saved in another period. Delete them there first.',
    );
  }
}

/** Turns the stored fee lines of `sales` into drafts, which new fees then replace. */
export function draftStoredFees(plan, sales) {
  const { storedFeesBySaleKey, replacedFeeSaleKeys } = plan;
  const saleKeys = sales
    .map(sale => sale.importKey)
    .filter(saleKey => storedFeesBySaleKey.has(saleKey) && !replacedFeeSaleKeys.has(saleKey));
  const feeLines = saleKeys.map(saleKey => storedFeesBySaleKey.get(saleKey));
  feeLines.forEach(feeLine => assertInPeriod(feeLine, plan.period));
  return {
    ...plan,
    transactions: plan.transactions.concat(feeLines.map(({ id, ...draft }) => draft)),
    replacedFeeSaleKeys: new Set([...replacedFeeSaleKeys, ...saleKeys]),
  };
}

/** Returns the ids of the stored fee lines to delete. A sale that is left out keeps its fee line. */
export function listReplacedFeeIds({ storedFeesBySaleKey, replacedFeeSaleKeys, omittedKeys }) {
  return [...replacedFeeSaleKeys]
    .filter(saleKey => !omittedKeys.has(saleKey))
    .map(saleKey => storedFeesBySaleKey.get(saleKey).id);
}
