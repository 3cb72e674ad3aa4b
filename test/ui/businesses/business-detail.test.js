import { screen } from '@testing-library/react-native';
import { buildPayRun, buildSale } from '../../builders';
import { openBusiness, renderApp } from '../../support/render-app';
import { pressButton, pressRadio } from '../../support/user-actions';

const PERIODS = [
  {
    startDate: '2026-07-01',
    endDate: '2026-09-30',
    status: 'finalised',
    transactions: [buildSale({ amount: 550_00, date: '2026-08-03' })],
  },
  { transactions: [buildSale(), buildSale()], payRuns: [buildPayRun()] },
];

async function renderBusinessDetail(periods = PERIODS) {
  const app = await renderApp({ businesses: [{ periods }] });
  await openBusiness();
  return app;
}

async function requestDeletion() {
  await pressButton('Options for Oct–Dec 2026');
  await pressButton('Delete period');
}

test('shows the empty state without periods', async () => {
  await renderBusinessDetail([]);

  expect(screen.getByText('No periods yet')).toBeOnTheScreen();
});

test('lists a period with its status, net amount and due date', async () => {
  await renderBusinessDetail();

  expect(screen.getByRole('button', { name: /^Jul–Sep/ })).toHaveAccessibleName(
    'Jul–Sep 2026, Finalised, $50 payable, Due date was 28 Oct 2026',
  );
});

test('shows the figures of the pressed chart column', async () => {
  await renderBusinessDetail();

  await pressRadio('GST for Jul–Sep 2026: collected $50, paid $0');

  expect(screen.getByLabelText('Collected, $50')).toBeOnTheScreen();
});

test('names the entries before deleting a period', async () => {
  await renderBusinessDetail();

  await requestDeletion();

  expect(
    screen.getByText(
      'This deletes the draft with its 2 transactions and 1 pay. It can’t be undone.',
    ),
  ).toBeOnTheScreen();
});

test.each([
  ['Delete', ['2026-07-01']],
  ['Cancel', ['2026-07-01', '2026-10-01']],
])('after %s in the deletion dialog, stores the periods %j', async (buttonName, expectedDates) => {
  const { readStoredRecords } = await renderBusinessDetail();
  await requestDeletion();

  await pressButton(buttonName);

  const { periods } = await readStoredRecords();
  expect(periods.map(period => period.startDate)).toEqual(expectedDates);
});
