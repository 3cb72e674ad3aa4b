import { screen } from '@testing-library/react-native';
import { buildPurchase, buildSale } from '../builders';
import rateTable from '../fixtures/rate-table.json';
import { launchApp, renderApp, renderWorkspace } from '../support/render-app';
import {
  enterText,
  pickDate,
  pickOption,
  pressButton,
  pressRadio,
  pressTab,
  toggleSwitch,
} from '../support/user-actions';

async function addInclusiveSale() {
  await pressButton('Add');
  await enterText('Amount received', '110.00');
  await pressButton('Save');
}

async function addExclusivePurchase() {
  await pressButton('Add');
  await pressRadio('Purchase');
  await enterText('Amount paid', '200');
  await toggleSwitch('Includes GST');
  await pressButton('Save');
}

async function addGstFreeSale() {
  await pressButton('Add');
  await enterText('Amount received', '50');
  await pickOption('GST status', 'gstFree');
  await pressButton('Save');
}

async function addRateInstalment() {
  await pressTab('Instalments');
  await pressButton('Add instalment');
  await pressRadio('Rate method');
  await enterText('T1 · Instalment income', '40,000');
  await enterText('T2 · Instalment rate', '5');
  await pressButton('Save');
}

async function addDiesel(date) {
  await pressTab('Fuel');
  await pressButton('Add');
  await enterText('Litres', '100');
  await pickOption('Fuel use', 'offRoad');
  await pickDate('Date bought', date);
  await pressButton('Save');
}

async function addDieselOutsideRateTable() {
  await addDiesel('2027-02-15');
  await pressButton('Keep anyway');
}

test('1. a fresh install shows an empty Home after the disclaimer', async () => {
  await launchApp({ rateTable });

  await pressButton('I understand');

  expect(screen.getByText('No businesses yet')).toBeOnTheScreen();
});

test('2. an ABN that fails its checksum blocks saving', async () => {
  const { readStoredRecords } = await renderApp({ rateTable });
  await pressButton('Add business');
  await enterText('Business name', 'Redgum Haulage');

  await enterText('ABN', '12345678901');
  await pressButton('Save');

  expect(screen.getByText('This ABN isn’t valid. Check each digit.')).toBeOnTheScreen();
  expect((await readStoredRecords()).businesses).toEqual([]);
});

test('3. a $110 sale including GST adds $10 to 1A', async () => {
  await renderWorkspace({ rateTable });

  await addInclusiveSale();

  expect(screen.getByText('GST $10.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('1A Collected, $10.00')).toBeOnTheScreen();
});

test('4. a $200 purchase excluding GST adds $20 to 1B', async () => {
  await renderWorkspace({ rateTable, period: { transactions: [buildSale({ amount: 110_00 })] } });

  await addExclusivePurchase();

  expect(screen.getByLabelText('1B Paid, $20.00')).toBeOnTheScreen();
});

test('5. a GST-free sale adds to G1 and not to 1A', async () => {
  await renderWorkspace({ rateTable, period: { transactions: [buildSale({ amount: 110_00 })] } });

  await addGstFreeSale();

  expect(screen.getByLabelText('G1 Sales, $160.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('1A Collected, $10.00')).toBeOnTheScreen();
});

test('6. instalment income of $40,000 at 5% gives $2,000 at 5A', async () => {
  await renderWorkspace({ rateTable });

  await addRateInstalment();
  await pressButton('Summary');

  expect(screen.getByLabelText(/^5A .*, \$2,000$/)).toBeOnTheScreen();
});

test('7. 100 L of diesel at 53.7c gives $53.70 at 7D', async () => {
  await renderWorkspace({ rateTable });

  await addDiesel('2026-10-09');

  expect(screen.getByLabelText(/^7D .*, \$53\.70$/)).toBeOnTheScreen();
});

describe('8. fuel dated outside the rate table', () => {
  beforeEach(async () => {
    await renderWorkspace({ rateTable });
    await addDieselOutsideRateTable();
  });

  test('is marked in the list', () => {
    expect(screen.getByText('Rate unavailable')).toBeOnTheScreen();
  });

  test('puts a warning on the summary', async () => {
    await pressButton('Summary');

    expect(screen.getByText('Incomplete: rate unavailable for 1 fuel entry.')).toBeOnTheScreen();
  });
});

test('9. 1A of $10 and 1B of $20 give a $10 refund', async () => {
  const transactions = [buildSale({ amount: 110_00 }), buildPurchase({ amount: 220_00 })];
  await renderWorkspace({ rateTable, period: { transactions } });

  await pressButton('Summary');

  expect(screen.getByLabelText('$10 refund')).toBeOnTheScreen();
});

describe('10. a finalised period', () => {
  beforeEach(() =>
    renderWorkspace({
      rateTable,
      period: { status: 'finalised', transactions: [buildPurchase()] },
    }),
  );

  test('offers no way to add a transaction', () => {
    expect(screen.getByText('Finalised and read-only')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add' })).toBeNull();
  });

  test('is an editable draft after Reopen is confirmed', async () => {
    await pressButton('Reopen');
    await pressButton('Reopen');

    await addInclusiveSale();

    expect(screen.getByText('Draft')).toBeOnTheScreen();
    expect(screen.getByLabelText('1A Collected, $10.00')).toBeOnTheScreen();
  });
});

describe('11. without a network', () => {
  const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
  const originalDescriptors = Object.getOwnPropertyDescriptors(global);
  const recordRequest = jest.fn();

  beforeAll(() => {
    NETWORK_APIS.forEach(name =>
      Object.defineProperty(global, name, { configurable: true, value: recordRequest }),
    );
  });

  afterAll(() => {
    NETWORK_APIS.forEach(name =>
      Object.defineProperty(global, name, originalDescriptors[name] ?? { value: undefined }),
    );
  });

  test('the entries of checks 3 to 9 give their net amount with no request', async () => {
    await renderWorkspace({ rateTable });

    await addInclusiveSale();
    await addExclusivePurchase();
    await addGstFreeSale();
    await addRateInstalment();
    await addDiesel('2026-10-09');
    await addDieselOutsideRateTable();
    await pressButton('Summary');

    // 1A 10 + 5A 2,000 − 1B 20 − 7D 53
    expect(screen.getByLabelText(/^\$1,937 payable/)).toBeOnTheScreen();
    expect(recordRequest).not.toHaveBeenCalled();
  });
});

test('12. Delete all data empties Home', async () => {
  await renderApp({ rateTable, businesses: [{ periods: [{ transactions: [buildSale()] }] }] });
  await pressTab('Settings');

  await pressButton('Delete all data');
  await pressButton('Delete everything');

  expect(screen.getByText('No businesses yet')).toBeOnTheScreen();
});
