import { screen } from '@testing-library/react-native';
import { buildSale } from '../../builders';
import { openBusiness, renderApp } from '../../support/render-app';
import { pickOption, pressButton, pressRadio } from '../../support/user-actions';

async function openNewPeriodForm(business = {}) {
  const app = await renderApp({ businesses: [business] });
  await openBusiness();
  await pressButton('New period');
  return app;
}

async function openEditPeriodForm(period = {}) {
  const app = await renderApp({ businesses: [{ periods: [period] }] });
  await openBusiness();
  await pressButton('Options for Oct–Dec 2026');
  await pressButton('Edit period');
  return app;
}

test.each([
  ['quarterly', 'Oct–Dec 2026'],
  ['monthly', 'December 2026'],
])('opens the workspace of the preselected %s period', async (cycle, expectedName) => {
  await openNewPeriodForm({ cycle });

  await pressButton('Create draft');

  expect(screen.getByRole('heading', { name: expectedName })).toBeOnTheScreen();
});

test('creates a quarter of an earlier financial year', async () => {
  const { readStoredRecords } = await openNewPeriodForm();

  await pickOption('Financial year', '2021');
  await pressRadio(/^Jan–Mar 2022/);
  await pressButton('Create draft');

  expect((await readStoredRecords()).periods).toMatchObject([
    { startDate: '2022-01-01', endDate: '2022-03-31', status: 'draft' },
  ]);
});

test('refuses a duplicate period under its field', async () => {
  const { readStoredRecords } = await openNewPeriodForm({ periods: [{}] });

  await pressRadio('Oct–Dec 2026, Already added');
  await pressButton('Create draft');

  expect(
    screen.getByText('You already have Oct–Dec 2026. Choose another period.'),
  ).toBeOnTheScreen();
  expect((await readStoredRecords()).periods).toHaveLength(1);
});

test('creates a month for a business that has changed to quarterly', async () => {
  await openNewPeriodForm({ periods: [{ startDate: '2026-11-01', endDate: '2026-11-30' }] });

  await pressRadio('Month');
  await pressRadio(/^December 2026/);
  await pressButton('Create draft');

  expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
});

test('keeps the selection when the write fails', async () => {
  const { services } = await openNewPeriodForm();
  await pressRadio(/^Jul–Sep 2026/);
  services.keyValueStore.failNextWrite();

  await pressButton('Create draft');

  expect(screen.getByRole('radio', { name: /^Jul–Sep 2026/ })).toBeChecked();
});

test('counts the entries that would fall outside new dates', async () => {
  await openEditPeriodForm({ transactions: [buildSale(), buildSale({ date: '2027-01-04' })] });

  await pressRadio(/^Jan–Mar 2027/);

  expect(screen.getByText(/^1 entry would fall outside Jan–Mar 2027/)).toBeOnTheScreen();
});

test('stores the edited fields of a draft', async () => {
  const { readStoredRecords } = await openEditPeriodForm();

  await pressRadio(/^Jan–Mar 2027/);
  await pressRadio('Accrual');
  await pressRadio('Monthly');
  await pressButton('Save');

  expect((await readStoredRecords()).periods).toMatchObject([
    {
      startDate: '2027-01-01',
      endDate: '2027-03-31',
      gstBasis: 'accrual',
      withholdingCycle: 'monthly',
    },
  ]);
});

test('shows a finalised period read-only', async () => {
  await openEditPeriodForm({ status: 'finalised' });

  expect(screen.getByText('Finalised and read-only')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
