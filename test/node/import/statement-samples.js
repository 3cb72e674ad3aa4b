import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseStatement } from '../../../src/lib/import/parse-statement';
import expectedRowsByFileName from '../../fixtures/statements/expected-rows.json';

export const SAMPLE_FILE_NAMES = Object.keys(expectedRowsByFileName);

export function readSample(fileName) {
  return readFileSync(join(__dirname, '../../fixtures/statements', fileName), 'utf8');
}

export function parseLines(...lines) {
  return parseStatement(lines.join('\n'));
}

export function listAmounts(statement) {
  return statement.rows.map(row => row.amountCents);
}

export function listReasonCodes(statement) {
  return statement.confirmationReasons.map(reason => reason.code);
}
