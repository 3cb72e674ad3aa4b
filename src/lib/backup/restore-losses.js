import { formatEntryCount } from '../line-count-text';
import { LINE_TYPES } from '../schemas/line-fields';
import { countPeriodLines } from './record-counts';
import { findFileRecords, listReplacedPeriods } from './replaced-periods';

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
    deletedCount > 0 && `Loses ${formatEntryCount(deletedCount)}.`,
    overwrittenCount > 0 && `${formatEntryCount(overwrittenCount)} will be overwritten.`,
    hasChangedFields && 'Its instalment or period details will be overwritten.',
    isReopened && 'Goes back to draft.',
  ]
    .filter(Boolean)
    .join(' ');
}

function describeDeletion(period) {
  const lineCount = countPeriodLines(period);
  const lineText = lineCount > 0 ? `, with its ${formatEntryCount(lineCount)}` : '';
  return `The whole period will be deleted${lineText}.`;
}

/**
 * Returns `[{ period, description }]` for each of `storedPeriods` that holds something `backup`
 * lacks or has another version of. Lines are compared by id, because equal counts can hide a loss.
 * `readLines(periodId)` resolves to a stored period's lines.
 */
export async function listRestoreLosses(backup, storedPeriods, readLines) {
  const losses = [];
  for (const period of listReplacedPeriods(backup, storedPeriods)) {
    const fileRecords = findFileRecords(period, backup);
    if (fileRecords) {
      const storedLines = await readLines(period.id);
      losses.push({ period, description: describeReplacement(period, storedLines, fileRecords) });
    } else {
      losses.push({ period, description: describeDeletion(period) });
    }
  }
  return losses.filter(loss => loss.description !== '');
}
