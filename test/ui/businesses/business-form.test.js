import { fireEvent, screen } from '@testing-library/react-native';
import { openBusiness, renderApp } from '../../support/render-app';
import { dispatchEvent, enterText, pressButton, pressRadio } from '../../support/user-actions';

async function openNewBusinessForm() {
  const app = await renderApp();
  await pressButton('Add business');
  return app;
}

test('stores the entered business', async () => {
  const { readStoredRecords } = await openNewBusinessForm();

  await enterText('Business name', ' Redgum Haulage ');
  await enterText('ABN', '51 824 753 556');
  await pressRadio('Accrual');
  await pressButton('Save');

  expect((await readStoredRecords()).businesses).toMatchObject([
    { name: 'Redgum Haulage', abn: '51824753556', gstBasis: 'accrual', cycle: 'quarterly' },
  ]);
});

test('requires a name', async () => {
  await openNewBusinessForm();

  await pressButton('Save');

  expect(screen.getByText('Enter the business name')).toBeOnTheScreen();
});

test('reports an ABN of the wrong length', async () => {
  await openNewBusinessForm();

  await enterText('ABN', '5182475355');
  await pressButton('Save');

  expect(screen.getByText('An ABN has 11 digits')).toBeOnTheScreen();
});

test('saves once on a double tap', async () => {
  const { readStoredRecords } = await openNewBusinessForm();
  await enterText('Business name', 'Redgum Haulage');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  await dispatchEvent(saveButton, 'press');

  expect((await readStoredRecords()).businesses).toHaveLength(1);
});

test('shows a toast when the write fails', async () => {
  const { services } = await openNewBusinessForm();
  await enterText('Business name', 'Redgum Haulage');
  services.keyValueStore.failNextWrite();

  await pressButton('Save');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
});

test('keeps the values when the write fails', async () => {
  const { services } = await openNewBusinessForm();
  await enterText('Business name', 'Redgum Haulage');
  services.keyValueStore.failNextWrite();

  await pressButton('Save');

  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Redgum Haulage');
});

test('keeps the values when the user declines to discard them', async () => {
  await openNewBusinessForm();
  await enterText('Business name', 'Redgum Haulage');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Redgum Haulage');
});

test('closes when the user discards the values', async () => {
  await openNewBusinessForm();
  await enterText('Business name', 'Redgum Haulage');

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.getByText('No businesses yet')).toBeOnTheScreen();
});

test('deletes a business and its periods after confirmation', async () => {
  const { readStoredRecords } = await renderApp({ businesses: [{ periods: [{}] }] });
  await openBusiness();
  await pressButton('Edit business');

  await pressButton('Delete business');
  await pressButton('Delete');

  expect(await readStoredRecords()).toMatchObject({ businesses: [], periods: [] });
});
