import { screen } from '@testing-library/react-native';
import { buildFuelEntry, buildManualEntry, buildSale } from '../../builders';
import { launchApp, openBusiness, renderApp } from '../../support/render-app';
import { dispatchEvent, pressButton } from '../../support/user-actions';
import { renderSummary } from './render-summary';

const DUPLICATES_TITLE = '3 manual entries look like duplicates';
const DUPLICATES_PERIOD = {
  manualEntries: [buildManualEntry(), buildManualEntry(), buildManualEntry()],
};

async function openChecks(period) {
  await renderSummary({ period });
  await pressButton(/to check before you lodge$/);
}

async function openChecksWithDamagedPage() {
  const periods = [{ transactions: [buildSale({ description: 'Damaged sale' })] }];
  const { services } = await renderApp({ businesses: [{ periods }] });
  screen.unmount();
  const [pageKey] = services.keyValueStore
    .listDurableEntries()
    .find(([, text]) => text.includes('Damaged sale'));
  await services.keyValueStore.setItem(pageKey, '[{"id":');

  const app = await launchApp({ services });
  await openBusiness();
  await pressButton(/^Oct–Dec 2026/);
  await pressButton('Summary');
  await pressButton('1 thing to check before you lodge');
  return app;
}

async function deleteFirstEntry() {
  await dispatchEvent(screen.getAllByRole('button', { name: /Correction/ })[0], 'press');
  await pressButton('Delete manual entry');
}

describe('checks', () => {
  test('shows the all-clear state for a period with no findings', async () => {
    await openChecks({ transactions: [buildSale()] });

    expect(screen.getByText('All clear')).toBeOnTheScreen();
  });

  test('omits a dismissed finding from the summary’s count', async () => {
    await openChecks(DUPLICATES_PERIOD);

    await pressButton('Dismiss');
    await pressButton('Back');

    expect(screen.getByText('Nothing to check before you lodge')).toBeOnTheScreen();
  });

  test.each(['Undo', 'Bring back 1 dismissed check'])(
    'restores a dismissed finding on "%s"',
    async buttonName => {
      await openChecks(DUPLICATES_PERIOD);
      await pressButton('Dismiss');

      await pressButton(buttonName);

      expect(screen.getByText(DUPLICATES_TITLE)).toBeOnTheScreen();
    },
  );

  test('does not offer to dismiss an unfinished instalment', async () => {
    await openChecks({ instalmentMethod: 'amount' });

    expect(screen.getByText('Your instalment is not finished')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  });

  test('opens Restore from the finding about damaged records', async () => {
    await openChecksWithDamagedPage();

    await pressButton('Restore a backup');

    expect(screen.getByText('Choose a backup file')).toBeOnTheScreen();
  });

  test('clears hasDamagedRecords after a confirmation', async () => {
    const app = await openChecksWithDamagedPage();

    await pressButton('Nothing is missing now');
    await pressButton('Yes, they’re complete');

    expect((await app.readStoredPeriod()).hasDamagedRecords).toBe(false);
  });

  test('keeps listing a finding’s other lines after one is fixed', async () => {
    await openChecks(DUPLICATES_PERIOD);
    await pressButton('See 3 manual entries');

    await deleteFirstEntry();

    expect(await screen.findByText('2 manual entries look like duplicates')).toBeOnTheScreen();
  });

  test('shows the resolved state when the last line of a finding is fixed', async () => {
    await openChecks({ manualEntries: [buildManualEntry(), buildManualEntry()] });
    await pressButton('See 2 manual entries');

    await deleteFirstEntry();

    expect(await screen.findByText('That’s sorted')).toBeOnTheScreen();
  });
});

describe('finalising', () => {
  const periodWithFindings = { fuelEntries: [buildFuelEntry({ date: '2019-12-02' })] };

  test('finalises a period with no findings in one tap', async () => {
    const app = await renderSummary();

    await pressButton('Mark finalised');
    await pressButton('Finalise');

    expect((await app.readStoredPeriod()).status).toBe('finalised');
  });

  test('keeps a clean period in draft until the user confirms', async () => {
    const app = await renderSummary();

    await pressButton('Mark finalised');

    expect((await app.readStoredPeriod()).status).toBe('draft');
  });

  test('offers a backup', async () => {
    await renderSummary();

    await pressButton('Mark finalised');
    await pressButton('Finalise');

    expect(screen.getByRole('button', { name: 'Back up' })).toBeOnTheScreen();
  });

  test('shows findings before it finalises', async () => {
    const app = await renderSummary({ period: periodWithFindings });

    await pressButton('Mark finalised');

    expect(screen.getByText('Rate unavailable for 1 fuel entry')).toBeOnTheScreen();
    expect((await app.readStoredPeriod()).status).toBe('draft');
  });

  test('finalises despite findings on "Finalise anyway"', async () => {
    const app = await renderSummary({ period: periodWithFindings });
    await pressButton('Mark finalised');

    await pressButton('Finalise anyway');

    expect((await app.readStoredPeriod()).status).toBe('finalised');
  });
});
