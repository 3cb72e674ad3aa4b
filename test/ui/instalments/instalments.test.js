import { screen } from '@testing-library/react-native';
import { renderWorkspace } from '../../support/render-app';
import {
  enterText,
  pickOption,
  pressButton,
  pressRadio,
  toggleSwitch,
} from '../../support/user-actions';

const AMOUNT_INSTALMENT = { instalmentMethod: 'amount', notionalAmount: 5_000_00 };
const EARLIER_PERIODS = [{ startDate: '2026-07-01', endDate: '2026-09-30', ...AMOUNT_INSTALMENT }];

function renderSection(options) {
  return renderWorkspace({ tab: 'Instalments', ...options });
}

async function startVariation() {
  const app = await renderSection({ earlierPeriods: EARLIER_PERIODS });
  await pressButton('Edit instalment');
  await toggleSwitch('Vary the amount');
  await enterText('T8 · Estimated tax for the year', '14,000');
  return app;
}

test('shows T11 as the income and rate are typed', async () => {
  await renderSection();
  await pressButton('Add instalment');

  await pressRadio('Rate method');
  await enterText('T1 · Instalment income', '106,000');
  await enterText('T2 · Instalment rate', '11');

  expect(screen.getByLabelText(/\(T11\).*\$11,660\.00$/)).toBeOnTheScreen();
});

test('stores the suggested varied amount', async () => {
  const app = await startVariation();

  await pressButton('Use $2,000');
  await pickOption('T4 · Reason for varying', '23');
  await pressButton('Save');

  expect(await app.readStoredPeriod()).toMatchObject({
    variedAmount: 2_000_00,
    variationReason: '23',
  });
});

test('suggests from the typed instalments so far', async () => {
  await startVariation();

  await enterText('Instalments so far this year', '6,500');

  expect(screen.getByRole('button', { name: 'Use $500' })).toBeOnTheScreen();
});

test('refuses a variation without a reason', async () => {
  await startVariation();
  await enterText('T9 · Varied amount', '0');

  await pressButton('Save');

  expect(screen.getByText('Choose the reason for varying')).toBeOnTheScreen();
});

test('confirms an instalment that was carried forward', async () => {
  const app = await renderSection({ earlierPeriods: EARLIER_PERIODS });

  await pressButton('Confirm');

  expect(await app.readStoredPeriod()).toMatchObject({
    ...AMOUNT_INSTALMENT,
    isInstalmentCarriedForward: false,
  });
});

test('shows neither 5A nor T11 as zero while the income is missing', async () => {
  await renderSection({ period: { instalmentMethod: 'rate', instalmentRate: 5 } });

  expect(screen.getAllByText('Not known')).toHaveLength(2);
  expect(screen.queryByText('$0.00')).toBeNull();
});

test('removes an instalment', async () => {
  const app = await renderSection({ period: AMOUNT_INSTALMENT });

  await pressButton('Remove instalment');

  expect(await app.readStoredPeriod()).toMatchObject({
    instalmentMethod: 'none',
    notionalAmount: null,
  });
});

test('restores a removed instalment on Undo', async () => {
  const app = await renderSection({ period: AMOUNT_INSTALMENT });
  await pressButton('Remove instalment');

  await pressButton('Undo');

  expect(await app.readStoredPeriod()).toMatchObject(AMOUNT_INSTALMENT);
});

test('opens the instalment of a finalised period read-only', async () => {
  await renderSection({ period: { ...AMOUNT_INSTALMENT, status: 'finalised' } });

  await pressButton(/ATO instalment amount/);

  expect(screen.getByLabelText('T7 · ATO instalment amount')).toHaveProp('readOnly', true);
});
