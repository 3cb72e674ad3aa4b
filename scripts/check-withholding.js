// Usage: npm run check:withholding -- FILE...
// Compares calculateWithholding with each row of a CSV of ATO sample amounts. See docs/rates.md.
import { readFileSync } from 'node:fs';
import rateTable from '../src/data/rate-table.json';
import { formatCents } from '../src/lib/money';
import { calculateWithholding } from '../src/lib/tax/withholding';
import { parseWithholdingSamples } from './withholding-samples';

/** Prints each mismatch and a count. Returns true when every sample matches. */
function checkFile(filePath) {
  const samples = parseWithholdingSamples(readFileSync(filePath, 'utf8'));
  const mismatches = samples
    .map(sample => ({ ...sample, actualCents: calculateWithholding(sample.payRun, rateTable) }))
    .filter(({ actualCents, expectedCents }) => actualCents !== expectedCents);

  mismatches.forEach(({ rowNumber, expectedCents, actualCents }) => {
    const actualText =
      actualCents === null ? 'no scale covers the row' : `calculated ${formatCents(actualCents)}`;
    console.log(`Row ${rowNumber}: expected ${formatCents(expectedCents)}, ${actualText}`);
  });
  console.log(`${samples.length - mismatches.length} of ${samples.length} rows match`);
  return mismatches.length === 0;
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run check:withholding -- FILE...');
  process.exitCode = 1;
}
filePaths.forEach(filePath => {
  try {
    if (!checkFile(filePath)) {
      process.exitCode = 1;
    }
  } catch (error) {
    console.error(`${filePath}: ${error.message}`);
    process.exitCode = 1;
  }
});
