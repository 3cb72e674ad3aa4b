import { screen } from '@testing-library/react-native';
import { buildQuarterStatement } from '../../fixtures/quarter-statement';
import { pressButton } from '../../support/user-actions';
import { chooseStatement, commitImport, pressChip, renderImport } from './import-setup';

// Each test makes every tap that a user would, except the one on the file in the system picker.
const UNKNOWN_PAYEE_CHIPS = ['Sales', 'Materials', 'Equipment', 'Private'];
const NEXT_QUARTER = { startDate: '2027-01-01', endDate: '2027-03-31' };

async function importFirstQuarter() {
  const app = await renderImport(buildQuarterStatement(), { earlierPeriods: [NEXT_QUARTER] });
  for (const chipName of UNKNOWN_PAYEE_CHIPS) {
    await pressChip(chipName);
  }
  await commitImport();
  return app;
}

test('completes 200 rows with one tap for each unknown payee plus three', async () => {
  const { readStoredLines } = await importFirstQuarter();

  const transactions = await readStoredLines('transactions');

  expect(transactions.filter(line => !line.needsReview)).toHaveLength(200);
  expect(screen.getByRole('tab', { name: 'GST' })).toBeSelected();
});

test('completes the next quarter from the same payees in three taps', async () => {
  const app = await importFirstQuarter();
  await pressButton('Back');
  await pressButton(/^Jan–Mar 2027/);

  await chooseStatement(app, { text: buildQuarterStatement(NEXT_QUARTER) });
  await commitImport();

  const { transactions } = await app.readStoredPeriod(NEXT_QUARTER.startDate);
  expect(transactions.filter(line => !line.needsReview)).toHaveLength(200);
});
