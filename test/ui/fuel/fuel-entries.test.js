import { screen } from '@testing-library/react-native';
import { buildFuelEntry, buildManualEntry } from '../../builders';
import { renderWorkspace } from '../../support/render-app';
import { enterText, pickDate, pickOption, pressButton } from '../../support/user-actions';

async function fillFuelEntry(date) {
  await renderWorkspace({ tab: 'Fuel' });
  await pressButton('Add');
  await enterText('Litres', '325');
  await pickOption('Fuel use', 'offRoad');
  await pickDate('Date bought', date);
}

test('shows the working of the credit as it is typed', async () => {
  await fillFuelEntry('2026-10-09');

  expect(screen.getByLabelText(/325 L × 53\.7c\/L, \$174\.53$/)).toBeOnTheScreen();
});

test.each([
  ['12345 L', /\$6,629\.27$/],
  ['12.345 L', /\$6\.63$/],
])('reads "12,345" litres as %s once that is chosen', async (choice, expectedResult) => {
  await fillFuelEntry('2026-10-09');
  await enterText('Litres', '12,345');

  await pressButton(choice);

  expect(screen.getByLabelText(expectedResult)).toBeOnTheScreen();
});

test('asks for the fuel use of the first entry', async () => {
  await renderWorkspace({ tab: 'Fuel' });
  await pressButton('Add');

  await pressButton('Save');

  expect(screen.getByText('Choose how you used the fuel')).toBeOnTheScreen();
});

test('starts a new entry with the use and fuel type of the previous one', async () => {
  const fuelEntries = [buildFuelEntry({ category: 'heavyOnRoad', fuelType: 'petrol' })];
  await renderWorkspace({ period: { fuelEntries }, tab: 'Fuel' });

  await pressButton('Add');

  expect(screen.getByRole('radio', { name: 'Petrol' })).toBeChecked();
  expect(screen.getByLabelText(/At 21\.3c\/L$/)).toBeOnTheScreen();
});

test('warns that the total leaves out an entry with no rate', async () => {
  await fillFuelEntry('2027-02-01');

  await pressButton('Save');
  await pressButton('Keep anyway');

  expect(screen.getByText('The credit leaves out 1 entry with no rate.')).toBeOnTheScreen();
});

test('marks the credit from a typed rate as edited', async () => {
  await fillFuelEntry('2027-02-01');
  await enterText('ATO rate', '50.3');

  await pressButton('Save');
  await pressButton('Keep anyway');

  expect(screen.getByRole('button', { name: /Edited/ })).toHaveTextContent(/\$163\.48/);
});

test('shows an over-claim beside the credit', async () => {
  const manualEntries = [buildManualEntry({ label: '7C', amount: 40_00 })];

  await renderWorkspace({ period: { manualEntries }, tab: 'Fuel' });

  expect(screen.getByLabelText('7C Over-claimed, $40.00')).toBeOnTheScreen();
});
