// Whole quarters, entered from a fresh install. Each expected figure is derived in a comment.
import { expect, test } from '@playwright/test';
import { addTransaction, addWeeklyPays, startFirstPeriod } from './support/entries';
import { fillField, pickDate, pickOption } from './support/fields';
import { downloadFile } from './support/files';
import { clickButton, openSection } from './support/navigation';
import { openApp } from './support/open-app';

async function enterHaulageQuarter(page) {
  await startFirstPeriod(page, { name: 'Redgum Haulage' });
  await addTransaction(page, { received: '55000' });
  await addTransaction(page, { paid: '11000' });

  await openSection(page, 'Wages');
  await addWeeklyPays(page, { employee: 'Driver', gross: '1450' });

  await openSection(page, 'Instalments');
  await clickButton(page, 'Add instalment');
  await page.getByRole('radio', { name: 'Rate method' }).click();
  await fillField(page, 'T1 · Instalment income', '50000');
  await fillField(page, 'T2 · Instalment rate', '5');
  await clickButton(page, 'Save');

  await openSection(page, 'Fuel');
  await clickButton(page, 'Add');
  await fillField(page, 'Litres', '5000');
  await pickOption(page, 'Fuel use', 'heavyOnRoad');
  await pickDate(page, 'Date bought', '2026-11-02');
  await clickButton(page, 'Save');
}

async function readSharedSummary(page) {
  await clickButton(page, 'Summary');
  await clickButton(page, 'Share');
  const { buffer } = await downloadFile(page, 'Plain text');
  return buffer.toString();
}

test.beforeEach(({ page }) => openApp(page));

test('shares the net amount of sales, purchases, wages, an instalment and fuel', async ({
  page,
}) => {
  await enterHaulageQuarter(page);

  // 1A 5,000 + W2 13 × 283 + 5A 2,500 − 1B 1,000 − 7D 5,000 L × 21.3c
  expect(await readSharedSummary(page)).toContain('$9,114 payable');
});

test('makes no request after the app has loaded', async ({ page, context }) => {
  await page.waitForLoadState('networkidle');
  const requestedUrls = [];
  context.on('request', request => requestedUrls.push(request.url()));
  page.on('websocket', socket => requestedUrls.push(socket.url()));
  await context.setOffline(true);

  await enterHaulageQuarter(page);
  await readSharedSummary(page);

  expect(requestedUrls).toEqual([]);
});

test('claims only the business share of a rideshare quarter', async ({ page }) => {
  await startFirstPeriod(page, { name: 'Sam Drives' });

  for (const transaction of [
    { received: '15400', category: 'Rideshare and taxi fares' },
    { paid: '3850', category: 'Platform and agent commissions', receiptGst: '350' },
    { paid: '2200', category: 'Fuel', businessUse: '70' },
    { paid: '264', category: 'Phone and internet', businessUse: '50' },
    {
      paid: '1330',
      category: 'Business and vehicle insurance',
      receiptGst: '120',
      businessUse: '70',
    },
  ]) {
    await addTransaction(page, transaction);
  }

  // 1A 1,400 − 1B (350 + 140 + 12 + 84)
  expect(await readSharedSummary(page)).toContain('$814 payable');
});

test('carries only December’s withholding for a cafe with five employees', async ({ page }) => {
  await startFirstPeriod(page, { name: 'Galah Cafe', withholdsMonthly: true });

  await addTransaction(page, { received: '132000', receiptGst: '11200' });
  await addTransaction(page, {
    paid: '38000',
    category: 'Supermarket and food suppliers',
    receiptGst: '900',
  });
  await addTransaction(page, { paid: '13200', category: 'Rent for business premises' });
  await openSection(page, 'Wages');
  for (const pay of [
    { employee: 'Chef', gross: '1450' },
    { employee: 'Barista', gross: '1100' },
    { employee: 'Waiter', gross: '900' },
    { employee: 'Kitchen hand', gross: '600', claimsThreshold: false },
    { employee: 'Junior', gross: '400' },
  ]) {
    await addWeeklyPays(page, pay);
  }

  // 1A 11,200 + W2 4 Fridays × (283 + 170 + 106 + 120 + 6) − 1B (900 + 1,200)
  expect(await readSharedSummary(page)).toContain('$11,840 payable');
});
