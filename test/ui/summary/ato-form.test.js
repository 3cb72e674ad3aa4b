import { screen } from '@testing-library/react-native';
import { buildPayRun, buildSale } from '../../builders';
import { pressButton } from '../../support/user-actions';
import { renderSummary } from './render-summary';

const transactions = [buildSale({ amount: 86_240_40 })];

async function openAtoForm(options = { period: { transactions } }) {
  const app = await renderSummary(options);
  await pressButton('Copy to ATO form');
  return app;
}

test('lists only the GST labels for a business with only sales', async () => {
  await openAtoForm();

  const rows = screen.getAllByRole('button', { name: /, not copied$/ });

  expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
    'G1 Total sales, $86,240, not copied',
    '1A GST on sales, $7,840, not copied',
    '1B GST on purchases, $0, not copied',
  ]);
});

test('answers the form’s question about G1', async () => {
  await openAtoForm();

  expect(screen.getByLabelText('Does G1 include GST?, Yes')).toBeOnTheScreen();
});

test('copies whole dollars as plain digits when rounding is off', async () => {
  const settings = { disclaimerAccepted: true, roundSummary: false };
  const { services } = await openAtoForm({ period: { transactions }, settings });

  await pressButton(/^G1 Total sales/);

  expect(services.copyText).toHaveBeenCalledWith('86240');
});

test('stores the tick of a finalised period', async () => {
  const app = await openAtoForm({ period: { transactions, status: 'finalised' } });

  await pressButton(/^G1 Total sales/);

  expect(screen.getByLabelText('1 of 3 copied')).toBeOnTheScreen();
  expect((await app.readStoredPeriod()).copiedLabels).toEqual({ G1: '86240' });
});

test('removes the tick of a figure that has changed', async () => {
  await openAtoForm({ period: { transactions, copiedLabels: { G1: '80000' } } });

  expect(screen.getByLabelText('0 of 3 copied')).toBeOnTheScreen();
  expect(screen.getByText('Changed since you copied it')).toBeOnTheScreen();
});

test('does not tick a figure that the clipboard refused', async () => {
  const { services } = await openAtoForm();
  services.copyText.mockRejectedValueOnce(new Error('Clipboard unavailable'));

  await pressButton(/^G1 Total sales/);

  expect(screen.getByText('Couldn’t copy that. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 of 3 copied')).toBeOnTheScreen();
});

test('ticks a monthly statement’s label separately from the BAS’s', async () => {
  const app = await openAtoForm({
    business: { withholdingCycle: 'monthly' },
    period: { payRuns: [buildPayRun({ gross: 900_00, date: '2026-10-08' })] },
  });

  await pressButton('W1 Total wages, $900, not copied');

  expect((await app.readStoredPeriod()).copiedLabels).toEqual({ '2026-10-01/W1': '900' });
});

describe('with the instalment amount method', () => {
  const period = { instalmentMethod: 'amount', notionalAmount: 2744_00 };

  test('says that the ATO’s amount goes at 5A', async () => {
    await openAtoForm({ period });

    expect(screen.getByText(/same amount goes at PAYG instalment \(5A\)/)).toBeOnTheScreen();
  });

  test('opens the instalment to correct a different T7', async () => {
    await openAtoForm({ period });

    await pressButton('T7 ATO instalment amount, $2,744');

    expect(screen.getByDisplayValue(/2,?744/)).toBeOnTheScreen();
  });
});

test('says that a nil BAS must still be lodged', async () => {
  await openAtoForm({});

  expect(screen.getByText(/you must still lodge/)).toBeOnTheScreen();
});
