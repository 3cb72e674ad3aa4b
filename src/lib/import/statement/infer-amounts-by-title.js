import { hasForeignCurrency } from './amount-cell';
import { filterByTitleRole, hasAmounts } from './column-profiles';

const AMOUNT_ROLES = ['gross', 'amount', 'total', 'net', 'subtotal', 'amountWithoutGst'];
const REFERENCE_TITLE = /#|inv|chq|check|num|receipt|job|order/i;

/** Whether two columns differ in size by `differenceProfile`, or by nothing, in every record. */
function isDifferenceExplained(firstProfile, secondProfile, differenceProfile) {
  return firstProfile.amounts.every((cents, index) => {
    const differenceCents = Math.abs(cents) - Math.abs(secondProfile.amounts[index]);
    return Math.abs(differenceCents) === Math.abs(differenceProfile?.amounts[index] ?? 0);
  });
}

/** GST is a tenth of an amount that excludes it, and at most an eleventh of one that includes it. */
function isGstExcluded(amountProfile, gstProfile) {
  if (['net', 'subtotal'].includes(amountProfile.titleRole)) {
    return true;
  }
  return gstProfile.amounts.some((gstCents, index) => {
    const cents = Math.abs(amountProfile.amounts[index]);
    return cents > 0 && Math.abs(gstCents) > Math.ceil(cents / 10.5);
  });
}

function inferGstColumn(amountProfiles, gstProfile) {
  const excludesGst = amountProfiles.some(
    profile =>
      /\b(ex|exc|excl|excluding|before)\W+(gst|tax)/i.test(profile.title) ||
      (gstProfile !== undefined && isGstExcluded(profile, gstProfile)),
  );
  return excludesGst
    ? { gst: gstProfile?.index, ambiguities: ['excludesGst'] }
    : { ambiguities: [] };
}

/** Returns the columns that could be the full amount paid, the most likely first. */
function listAmountCandidates(profiles, { gstProfile, roundUpProfile }) {
  // A total adds GST to the amount, which belongs in it, or a round-up to savings, which does not.
  const preferredRoles = [roundUpProfile && 'subtotal', 'amountWithGst', gstProfile && 'total'];
  const titleRoles = new Set([...preferredRoles.filter(Boolean), ...AMOUNT_ROLES]);
  const candidates = filterByTitleRole(profiles, [...titleRoles]);
  const dollarCandidates = candidates.filter(({ title }) => /\bAUD\b/i.test(title));
  const localCandidates = candidates.filter(({ title }) => !hasForeignCurrency(title));
  return [dollarCandidates, localCandidates].find(list => list.length > 0) ?? candidates;
}

function inferSingleColumn([amountProfile, ...otherProfiles], extraProfiles) {
  const { gstProfile, feeProfile, roundUpProfile } = extraProfiles;
  const { gst, ambiguities } = inferGstColumn([amountProfile], gstProfile);
  const isExplained = otherProfile =>
    [undefined, gstProfile, feeProfile, roundUpProfile].some(differenceProfile =>
      isDifferenceExplained(amountProfile, otherProfile, differenceProfile),
    );
  if (amountProfile.titleRole !== 'amountWithGst' && !otherProfiles.every(isExplained)) {
    ambiguities.push('amountColumn');
  }
  const isBeforeFee =
    amountProfile.titleRole === 'gross' ||
    filterByTitleRole(otherProfiles, ['net']).some(netProfile =>
      isDifferenceExplained(amountProfile, netProfile, feeProfile),
    );
  if (feeProfile && !isBeforeFee) {
    ambiguities.push('feeColumn');
  }
  const fee = isBeforeFee ? feeProfile?.index : undefined;
  return { columns: { amount: amountProfile.index, fee, gst }, ambiguities };
}

function inferColumnPair(debitProfiles, creditProfiles, extraProfiles) {
  const { gstProfile, feeProfile, unknownProfile } = extraProfiles;
  const [debitProfile, creditProfile] = [debitProfiles, creditProfiles].map(
    profiles => profiles.find(hasAmounts) ?? profiles[0],
  );
  const pair = [debitProfile, creditProfile].filter(Boolean);
  const { gst, ambiguities } = inferGstColumn(pair, gstProfile);
  if ([debitProfiles, creditProfiles].some(profiles => profiles.filter(hasAmounts).length > 1)) {
    ambiguities.push('amountColumn');
  }
  if (feeProfile) {
    ambiguities.push('feeColumn');
  }
  // A cashbook may keep one kind of expense, such as Fuel, in a column of its own.
  if (unknownProfile) {
    ambiguities.push('unusedAmounts');
  }
  return {
    columns: { debit: debitProfile?.index, credit: creditProfile?.index, gst },
    ambiguities,
  };
}

/** Whole numbers in every record, or under a title such as Invoice, are not money. */
function isUnknownMoneyColumn({ title, titleRole, cells, filledCells }) {
  const hasCents = filledCells.some(cell => /[.$]/.test(cell));
  const isSparse = filledCells.length < cells.length && !REFERENCE_TITLE.test(title);
  return titleRole === null && (hasCents || isSparse);
}

/** Whether a column's title says money although most of its figures cannot be read as amounts. */
export function hasUnreadableMoneyColumn(profiles) {
  return filterByTitleRole(profiles, [...AMOUNT_ROLES, 'amountWithGst', 'fee', 'roundUp']).some(
    ({ contentType, filledCells }) => contentType === 'text' && /\d/.test(filledCells[0]),
  );
}

/** Returns { columns, ambiguities } for the money columns, or null when no title names an amount. */
export function inferAmountsByTitle(profiles) {
  const numberProfiles = profiles.filter(hasAmounts);
  const [gstProfile, feeProfile, roundUpProfile] = ['gst', 'fee', 'roundUp'].map(
    titleRole => filterByTitleRole(numberProfiles, [titleRole])[0],
  );
  const unknownProfile = numberProfiles.find(isUnknownMoneyColumn);
  const extraProfiles = { gstProfile, feeProfile, roundUpProfile, unknownProfile };
  const sparseProfiles = profiles.filter(({ contentType }) => /number|empty/.test(contentType));
  const debitProfiles = filterByTitleRole(sparseProfiles, ['debit']);
  const creditProfiles = filterByTitleRole(sparseProfiles, ['credit']);
  const pairProfiles = [...debitProfiles, ...creditProfiles].filter(hasAmounts);
  if (debitProfiles.length > 0 && creditProfiles.length > 0 && pairProfiles.length > 0) {
    return inferColumnPair(debitProfiles, creditProfiles, extraProfiles);
  }

  const candidates = listAmountCandidates(numberProfiles, extraProfiles);
  if (candidates.length > 0) {
    return inferSingleColumn([...candidates, ...pairProfiles], extraProfiles);
  }
  const hasUnknownNumbers = numberProfiles.some(({ titleRole }) => titleRole === null);
  return pairProfiles.length > 0 && !hasUnknownNumbers
    ? inferColumnPair(debitProfiles, creditProfiles, extraProfiles)
    : null;
}
