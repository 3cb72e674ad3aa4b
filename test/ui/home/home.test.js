import { fireEvent, screen } from '@testing-library/react-native';
import { buildFuelEntry, buildPurchase, buildSale } from '../../builders';
import { createFakeServices } from '../../fakes/create-fake-services';
import { renderApp } from '../../support/render-app';
import { dispatchEvent, enterText, pressButton } from '../../support/user-actions';

const NEXT_BAS_CARD = /^Next BAS due/;
const TWO_BUSINESSES = [
  { name: 'Redgum Haulage', abn: '51824753556' },
  { name: 'Saltbush Studio' },
];

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

test('shows the amount and date of the next BAS', async () => {
  await renderApp({ businesses: [{ periods: [{ transactions: [buildSale()] }] }] });

  expect(queryButton(NEXT_BAS_CARD)).toHaveAccessibleName(
    'Next BAS due, Wattle Lane Joinery · Oct–Dec 2026, $10 payable, Due Tue 2 Mar, In 53 days, Continue',
  );
});

test('opens the first workspace of a new business in one tap', async () => {
  await renderApp({ businesses: [{}] });

  await pressButton(NEXT_BAS_CARD);

  expect(screen.getByRole('heading', { name: 'Oct–Dec 2026' })).toBeOnTheScreen();
});

test('starts one period on a double tap', async () => {
  const { readStoredRecords } = await renderApp({ businesses: [{}] });
  const card = queryButton(NEXT_BAS_CARD);

  fireEvent.press(card);
  await dispatchEvent(card, 'press');

  expect((await readStoredRecords()).periods).toHaveLength(1);
});

test('shows an error when a period cannot be started', async () => {
  const { services } = await renderApp({ businesses: [{}] });
  services.keyValueStore.failNextWrite();

  await pressButton(NEXT_BAS_CARD);

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
});

test('opens the summary when everything is finalised', async () => {
  await renderApp({ businesses: [{ periods: [{ status: 'finalised' }] }] });

  await pressButton(/Finalised, Summary$/);

  expect(screen.getByRole('heading', { name: 'Summary' })).toBeOnTheScreen();
});

test('opens Wages for a monthly withholding statement', async () => {
  const services = createFakeServices({ now: new Date(2026, 11, 8, 12).getTime() });
  await renderApp({ services, businesses: [{ withholdingCycle: 'monthly', periods: [{}] }] });

  await pressButton(/^Monthly withholding due.*November 2026 IAS/);

  expect(screen.getByRole('tab', { name: 'Wages' })).toBeSelected();
});

test('shows the latest net amount on the business card', async () => {
  await renderApp({
    businesses: [{ abn: '51824753556', periods: [{ transactions: [buildPurchase()] }] }],
  });

  expect(queryButton(/^Wattle/)).toHaveAccessibleName(
    'Wattle Lane Joinery, ABN 51 824 753 556, $10 refund, Oct–Dec 2026 · due 2 Mar, Draft',
  );
});

test('marks an incomplete amount on both cards', async () => {
  const fuelEntries = [buildFuelEntry({ date: '2019-12-02' })];

  await renderApp({ businesses: [{ periods: [{ fuelEntries }] }] });

  expect(screen.getAllByRole('button', { name: /\$0 payable, incomplete/ })).toHaveLength(2);
});

test('filters businesses by ABN', async () => {
  await renderApp({ businesses: TWO_BUSINESSES });

  await pressButton('Search businesses');
  await enterText('Search by name or ABN', '51 824');

  expect(queryButton(/^Redgum/)).toBeOnTheScreen();
  expect(queryButton(/^Saltbush/)).toBeNull();
});

test('says when no business matches', async () => {
  await renderApp({ businesses: TWO_BUSINESSES });

  await pressButton('Search businesses');
  await enterText('Search by name or ABN', 'bakery');

  expect(screen.getByText('No matching businesses')).toBeOnTheScreen();
});
