import { sumBy } from '../../arrays';

/**
 * Splits `totalCents` in proportion to `weights`. Rounding the running total, and not each share,
 * makes the shares add up to exactly `totalCents`.
 */
export function allocateCents(totalCents, weights) {
  const totalWeight = sumBy(weights, weight => weight);
  let cumulativeWeight = 0;
  let allocatedCents = 0;
  return weights.map(weight => {
    cumulativeWeight += weight;
    const ratio = totalWeight === 0 ? 1 : cumulativeWeight / totalWeight;
    const shareCents = Math.round(totalCents * ratio) - allocatedCents;
    allocatedCents += shareCents;
    return shareCents;
  });
}
