/** Compares each balance with the previous one plus `sign` × the amounts since, oldest first. */
function compareBalances(entries, sign) {
  const comparison = { sign, matchCount: 0, mismatchCount: 0, lineNumber: null };
  let expectedCents = null;
  entries.forEach(({ lineNumber, netCents, balanceCents }) => {
    if (expectedCents !== null) {
      expectedCents += sign * netCents;
      if (balanceCents === expectedCents) {
        comparison.matchCount += 1;
      } else if (balanceCents !== null) {
        comparison.mismatchCount += 1;
        comparison.lineNumber ??= lineNumber;
      }
    }
    expectedCents = balanceCents ?? expectedCents;
  });
  return comparison;
}

function findBestComparison(entries) {
  const orderings = [entries, entries.slice().reverse()];
  const comparisons = orderings.map(ordering => compareBalances(ordering, 1));
  if (comparisons.every(({ mismatchCount }) => mismatchCount > 0)) {
    comparisons.push(...orderings.map(ordering => compareBalances(ordering, -1)));
  }
  return comparisons.sort((first, second) => first.mismatchCount - second.mismatchCount)[0];
}

/**
 * Checks amounts against a running balance, in either date order. Returns { status, message,
 * matchCount }. `status` is 'verified', 'mismatched', 'unavailable' (`message` is null), or
 * 'reversed' when the amounts agree with a balance that rises as money goes out.
 */
export function checkBalance(balanceEntries) {
  const { sign, matchCount, mismatchCount, lineNumber } = findBestComparison(balanceEntries);
  if (mismatchCount > 0) {
    const message = `The rows don’t add up to the balance at line ${lineNumber}. A row may be missing, or a column may be wrong.`;
    return { status: 'mismatched', message, matchCount };
  }
  if (matchCount === 0) {
    return { status: 'unavailable', message: null, matchCount };
  }
  return sign === 1
    ? { status: 'verified', message: 'Rows add up to the running balance', matchCount }
    : { status: 'reversed', message: 'Rows add up to the balance owing', matchCount };
}
