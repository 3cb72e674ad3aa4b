import { screen } from '@testing-library/react-native';
import { buildFuelEntry, buildPayRun, buildPurchase, buildSale } from '../../builders';
import { openBusiness, renderApp } from '../../support/render-app';
import { enterText, pressButton } from '../../support/user-actions';
import { renderSummary } from './render-summary';

// 1A is $100.10 and 1B is $50.90.
const transactions = [buildSale({ amount: 1101_10 }), buildPurchase({ amount: 559_90 })];
const MONTHLY_WITHHOLDER = {
  business: { withholdingCycle: 'monthly' },
  period: {
    payRuns: [
      buildPayRun({ employeeLabel: 'Apprentice', gross: 900_00, date: '2026-10-08' }),
      buildPayRun({ date: '2026-12-10' }),
    ],
  },
};

describe('summary', () => {
  test('shows the net amount of the whole-dollar labels', async () => {
    await renderSummary({ period: { transactions } });

    expect(screen.getByLabelText('$50 payable')).toBeOnTheScreen();
  });

  test('shows cents when rounding is off', async () => {
    const settings = { disclaimerAccepted: true, roundSummary: false };
    await renderSummary({ period: { transactions }, settings });

    expect(screen.getByLabelText('$49.20 payable')).toBeOnTheScreen();
  });

  test('shows the whole-dollar amount to lodge when rounding is off', async () => {
    const settings = { disclaimerAccepted: true, roundSummary: false };
    await renderSummary({ period: { transactions }, settings });

    expect(screen.getByText('To lodge, in whole dollars: $50 payable')).toBeOnTheScreen();
  });

  test('marks the figures that a missing fuel rate makes incomplete', async () => {
    await renderSummary({ period: { fuelEntries: [buildFuelEntry({ date: '2019-12-02' })] } });

    expect(screen.getByText('Incomplete: rate unavailable for 1 fuel entry.')).toBeOnTheScreen();
    expect(screen.getByLabelText('7D Fuel tax credit, $0, incomplete')).toBeOnTheScreen();
  });

  test('mentions the online extension of July to September', async () => {
    await renderApp({
      businesses: [{ periods: [{ startDate: '2026-07-01', endDate: '2026-09-30' }] }],
    });
    await openBusiness();
    await pressButton(/^Jul–Sep 2026/);

    await pressButton('Summary');

    expect(screen.getByText('Lodging online may add two weeks to the due date.')).toBeOnTheScreen();
  });

  test('shows when a monthly statement is due', async () => {
    await renderSummary(MONTHLY_WITHHOLDER);

    expect(screen.getByText('IAS for October 2026 · due 23 Nov')).toBeOnTheScreen();
  });
});

describe('label working', () => {
  test('shows the sum in cents and the cents dropped', async () => {
    await renderSummary({ period: { transactions } });

    await pressButton('1B GST on purchases, $50');

    expect(screen.getByLabelText('Sum of 1 line, $50.90')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cents dropped, −$0.90')).toBeOnTheScreen();
  });

  test('opens a component of a total', async () => {
    await renderSummary({ period: { transactions } });
    await pressButton('8A Payable total, $100');

    await pressButton('1A GST on sales, $100');

    expect(screen.getByText('$1,101.10 ÷ 11')).toBeOnTheScreen();
  });

  test('shows the new sum after a line is edited', async () => {
    await renderSummary({ period: { fuelEntries: [buildFuelEntry()] } });
    await pressButton('7D Fuel tax credit, $53');
    await pressButton(/Diesel/);

    await enterText('Litres', '301');
    await pressButton('Save');

    // 301 L at 53.7 cents.
    expect(screen.getByLabelText('Sum of 1 line, $161.64')).toBeOnTheScreen();
  });

  test('shows the income and rate behind a calculated instalment', async () => {
    const period = { instalmentMethod: 'rate', instalmentIncome: 20_100_00, instalmentRate: 1.7 };
    await renderSummary({ period });

    await pressButton('T11 Calculated instalment, $341');

    expect(screen.getByLabelText('$20,100 × 1.7%, $341.70')).toBeOnTheScreen();
  });

  test('opens the instalment form from an instalment label', async () => {
    await renderSummary({ period: { instalmentMethod: 'amount', notionalAmount: 2744_00 } });
    await pressButton('5A PAYG instalment, $2,744');

    await pressButton('Edit instalment');

    expect(screen.getByDisplayValue('2,744.00')).toBeOnTheScreen();
  });

  test('lists only its own month for a monthly statement', async () => {
    await renderSummary(MONTHLY_WITHHOLDER);

    await pressButton('W1 Total wages, $900');

    expect(screen.getByText('Apprentice')).toBeOnTheScreen();
    expect(screen.queryByText('Cabinetmaker')).toBeNull();
  });
});
