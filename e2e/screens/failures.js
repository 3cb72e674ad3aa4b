import { clickButton, clickTab, openBusiness, openWorkspace } from '../support/navigation';
import { failReads, overwriteValues, suspendReads } from '../support/storage-faults';

async function openPeriodWithFault(page, injectFault) {
  await openBusiness(page);
  await page.evaluate(injectFault);
  await clickButton(page, /^Oct–Dec 2026/);
}

export const screens = [
  {
    name: 'startup-read-error',
    demo: 'empty',
    showScreen: async page => {
      await page.addInitScript(failReads);
      await page.reload();
      await page.getByText('Couldn’t open your records').waitFor();
    },
  },
  {
    name: 'render-error',
    // An invalid clock makes Home throw when it formats today's date.
    today: 'invalid',
    showScreen: async page => {
      await clickButton(page, 'I understand');
      await page.getByText('Something went wrong').waitFor();
    },
  },
  {
    name: 'period-loading',
    demo: 'standard',
    showScreen: async page => {
      await openPeriodWithFault(page, suspendReads);
      await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    },
  },
  {
    name: 'period-read-error',
    demo: 'standard',
    showScreen: async page => {
      await openPeriodWithFault(page, failReads);
      await page.getByText('Couldn’t read this period').waitFor();
    },
  },
  {
    name: 'settings-damaged-records',
    demo: 'standard',
    showScreen: async page => {
      await page.evaluate(overwriteValues, { keyPrefix: 'tallyroo:payRuns', text: '[{"id":' });
      await openWorkspace(page);
      await clickButton(page, 'Back');
      await clickButton(page, 'Back');
      await clickTab(page, 'Settings');
      await page.getByRole('button', { name: 'Export damaged records' }).waitFor();
    },
  },
];
