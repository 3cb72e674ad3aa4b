import backupFixture from '../../fixtures/format-1-backup.json';
import { openRepositories, readAllRecords, restoreText } from './repository-setup';

/** The fixture has a $110 taxable sale, and 100 litres of diesel at 53.7 cents. */
async function restoreEditedLine(status, lineType, fields) {
  const file = structuredClone(backupFixture);
  file.periodRecords[0].period.status = status;
  Object.assign(file.periodRecords[0][lineType][0], fields);
  const { repositories } = await openRepositories();
  await restoreText(repositories, JSON.stringify(file));
  const { periods, lines } = await readAllRecords(repositories);
  return { period: periods[0], line: lines[0][lineType][0] };
}

describe.each([
  ['transactions', { amount: 220_00 }, { gstCents: 10_00 }, { gstCents: 20_00 }],
  ['transactions', { reviewReasons: ['category'] }, { needsReview: false }, { needsReview: true }],
  ['fuelEntries', { litres: 200 }, { creditCents: 53_70 }, { creditCents: 107_40 }],
])('%s edited to %j in a backup', (lineType, fields, fileFields, recalculatedFields) => {
  test('are recalculated in a draft', async () => {
    const { line } = await restoreEditedLine('draft', lineType, fields);

    expect(line).toMatchObject(recalculatedFields);
  });

  test('keep their figures in a finalised period', async () => {
    const { line } = await restoreEditedLine('finalised', lineType, fields);

    expect(line).toMatchObject(fileFields);
  });

  test('mark their period as damaged', async () => {
    const { period } = await restoreEditedLine('finalised', lineType, fields);

    expect(period.hasDamagedRecords).toBe(true);
  });
});

test.each([
  ['an unknown category', { categoryId: 'retiredCategory' }],
  [
    'GST capped by another car limit',
    { kind: 'purchase', categoryId: 'carPurchase', amount: 99_000_00, gstCents: 6000_00 },
  ],
])('a line with %s is restored unchanged', async (_, fields) => {
  expect(await restoreEditedLine('draft', 'transactions', fields)).toMatchObject({
    period: { hasDamagedRecords: false },
    line: fields,
  });
});
