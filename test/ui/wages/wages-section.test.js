// In the ATO’s 2026–27 samples, $1,282 a week with the tax-free threshold has $229 withheld.
import { screen, within } from '@testing-library/react-native';
import { buildPayRun } from '../../builders';
import { renderWorkspace } from '../../support/render-app';
import { pressButton } from '../../support/user-actions';

function renderMonthlyWithholder() {
  const payRuns = [
    buildPayRun({ date: '2026-10-09', gross: 2000_00, withheldOverride: 450_00 }),
    buildPayRun({ date: '2026-12-04', gross: 1282_00 }),
  ];
  return renderWorkspace({
    business: { withholdingCycle: 'monthly' },
    period: { payRuns },
    tab: 'Wages',
  });
}

test('offers payroll totals while the section is empty', async () => {
  await renderWorkspace({ tab: 'Wages' });

  await pressButton('Enter payroll totals');

  expect(screen.getByText('Adds to Total wages')).toBeOnTheScreen();
});

test('offers no way to add a pay to a finalised period', async () => {
  const period = { payRuns: [buildPayRun()], status: 'finalised' };

  await renderWorkspace({ period, tab: 'Wages' });

  expect(screen.getByText('Cabinetmaker')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Add|Repeat a pay|Enter payroll)/ })).toBeNull();
});

test('totals only the third month for a monthly withholder', async () => {
  await renderMonthlyWithholder();

  expect(screen.getByLabelText('W2 Withheld, $229.00')).toBeOnTheScreen();
});

test('opens the figures of a month’s own statement', async () => {
  await renderMonthlyWithholder();

  await pressButton(/October · IAS/);

  expect(within(screen.getByLabelText('October · IAS')).getByText('$2,000')).toBeOnTheScreen();
});
