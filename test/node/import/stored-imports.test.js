import { listStoredImports } from '../../../src/lib/import/plan/stored-imports';
import { buildPurchase } from '../../builders';
import { buildPlan, buildRow, buildStoredLines } from './import-builders';

test('lists the fee line of an import without counting it as a bank row', () => {
  const lines = buildStoredLines(buildPlan([buildRow('QUOLLBROOK', 100_00, { feeCents: 2_00 })]));

  expect(listStoredImports(lines)).toMatchObject([{ rowCount: 1, lineIds: ['line-0', 'line-1'] }]);
});

test('lists no import for typed lines', () => {
  expect(listStoredImports([buildPurchase()])).toEqual([]);
});
