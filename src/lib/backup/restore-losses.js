import { LINE_TYPES } from '../schemas/line-fields';
import { areRangesOverlapping } from '../period-dates';
import { countPeriodLines, formatLineCount } from './record-counts';

/** Fields of a period that the user does not enter, or that `status` already accounts for. */
const IGNORED_PERIOD_FIELDS = [
  'id',
  'status',
  'finalisedAt',
  'isInstalmentCarriedForward',
  'hasDamagedRecords',
  'dismissedFindingIds',
  'copiedLabels',
];

/** A period that was deleted and created again has a new id, so dates also identify it. */
function findFileRecords(period, { periodRecords }) {
  const candidates = periodRecords.filter(
    records => records.period.businessId === period.businessId,
  );
  return (
    candidates.find(records => records.period.id === period.id) ??
    candidates.find(records => areRangesOverlapping(records.period, period))
  );
}

function compareLines(storedLines, fileLines) {
  const counts = { deletedCount: 0, overwrittenCount: 0 };
  LINE_TYPES.forEach(lineType => {
    const fileLinesById = new Map(fileLines[lineType].map(line => [line.id, line]));
    storedLines[lineType].forEach(line => {
      const fileLine = fileLinesById.get(line.id);
      if (!fileLine) {
        counts.deletedCount += 1;
      } else if (JSON.stringify(fileLine) !== JSON.stringify(line)) {
        counts.overwrittenCount += 1;
      }
    });
  });
  return counts;
}

/** Returns `''` when `fileRecords` has everything that the stored period has. */
function describeReplacement(period, storedLines, fileRecords) {
  const { deletedCount, overwrittenCount } = compareLines(storedLines, fileRecords);
  const hasChangedFields = Object.entries(fileRecords.period).some(
    ([field, value]) => !IGNORED_PERIOD_FIELDS.includes(field) && period[field] !== value,
  );
  const isReopened = period.status === 'finalised' && fileRecords.period.status === 'draft';
  return [
    deletedCount > 0 && `Loses ${formatLineCount(deletedCount)}.`,
    overwrittenCount > 0 && `${formatLineCount(overwrittenCount)} will be overwritten.`,
    hasChangedFields && 'Its instalment or period details will be overwritten.',
    isReopened && 'Goes back to draft.',
  ]
    .filter(Boolean)
    .join(' ');
}

function describeDeletion(period) {
  const lineCount = countPeriodLines(period);
  const lineText = lineCount > 0 ? `, with its ${formatLineCount(lineCount)}` : '';
  return `The whole period will be deleted${lineText}.`;
}

/**
 * Returns `[{ period, description }]` for each of `storedPeriods` that holds something `backup`
 * lacks or has another version of. Lines are compared by id, because equal counts can hide a loss.
 * `readLines(periodId)` resolves to a stored period's lines.
 */
export async function listRestoreLosses(backup, storedPeriods, readLines) {
  const businessIds = new Set(backup.businesses.map(business => business.id));
  const losses = [];
  for (const period of storedPeriods.filter(({ businessId }) => businessIds.has(businessId))) {
    const fileRecords = findFileRecords(period, backup);
    if (fileRecords) {
      const storedLines = await readLines(period.id);
      losses.push({ period, description: describeReplacement(period, storedLines, fileRecords) });
    } else if (!backup.isPartial) {
      losses.push({ period, description: describeDeletion(period) });
    }
  }
  return losses.filter(loss => loss.description !== '');
}
