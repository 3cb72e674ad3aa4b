import { screen } from '@testing-library/react-native';
import { enterText, pressButton, toggleSwitch } from '../../support/user-actions';
import {
  buildCsv,
  chooseStatement,
  commitImport,
  INSURANCE_ROW,
  renderImport,
} from './import-setup';

async function renderRules(...lines) {
  const app = await renderImport(buildCsv(...lines));
  await commitImport();
  await pressButton('Period options');
  await pressButton('Import rules');
  return app;
}

test('applies an edited rule to the next import', async () => {
  const app = await renderRules(INSURANCE_ROW);
  await pressButton(/^Allianz/);
  await enterText('Business use', '50');
  await toggleSwitch('Charges full GST');
  await pressButton('Save');
  await pressButton('Back');

  await chooseStatement(app, { text: buildCsv('16/12/2026,ALLIANZ INSURANCE,-220.00') });

  expect(screen.getByText('GST $10.00')).toBeOnTheScreen();
});

test('finds a rule by its category', async () => {
  await renderRules(INSURANCE_ROW, '16/11/2026,TELSTRA,-110.00');

  await enterText('Search rules', 'phone');

  expect(screen.getByText('Telstra')).toBeOnTheScreen();
  expect(screen.queryByText('Allianz Insurance')).toBeNull();
});

test('shows the empty state after the last rule is deleted', async () => {
  await renderRules(INSURANCE_ROW);
  await pressButton(/^Allianz/);

  await pressButton('Delete rule');

  expect(screen.getByText('No rules yet')).toBeOnTheScreen();
});
