import { fillField } from '../support/fields';
import {
  clickButton,
  clickRadio,
  clickTab,
  createDraft,
  openBusiness,
} from '../support/navigation';

async function searchBusinesses(page, query) {
  await clickButton(page, 'Search businesses');
  await page.getByRole('searchbox').fill(query);
}

async function selectPeriodAction(page, periodName, actionLabel) {
  await openBusiness(page);
  await clickButton(page, `Options for ${periodName}`);
  await clickButton(page, actionLabel);
}

async function openCompare(page, { businessName, tab = 'BAS labels' } = {}) {
  await openBusiness(page, businessName);
  await clickButton(page, 'Compare');
  await clickTab(page, tab);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'hidden' });
}

function waitForHome(page) {
  return page.getByRole('button', { name: 'Add business' }).waitFor();
}

export const screens = [
  { name: 'home', demo: 'standard', showScreen: waitForHome },
  { name: 'home-empty', demo: 'empty', showScreen: waitForHome },
  { name: 'home-bookkeeper', demo: 'bookkeeper', showScreen: waitForHome },
  {
    name: 'home-start-date-passed',
    demo: 'standard',
    today: '2027-02-24',
    showScreen: waitForHome,
  },
  { name: 'home-extreme-ias', demo: 'extreme', today: '2026-12-08', showScreen: waitForHome },
  {
    name: 'home-finalised',
    demo: 'empty',
    showScreen: async page => {
      await clickButton(page, 'Add business');
      await fillField(page, 'Business name', 'Saltbush Studio');
      await clickButton(page, 'Save');
      await clickButton(page, /^Next BAS due/);
      await clickButton(page, 'Mark finalised');
      await clickButton(page, 'Finalise');
      await page.getByRole('button', { name: 'Reopen' }).waitFor();
      await clickButton(page, 'Back');
    },
  },
  { name: 'home-no-results', demo: 'standard', showScreen: page => searchBusinesses(page, 'cafe') },
  { name: 'business-detail', demo: 'standard', showScreen: page => openBusiness(page) },
  {
    name: 'business-detail-empty',
    demo: 'extreme',
    showScreen: page => openBusiness(page, 'New Venture'),
  },
  {
    name: 'business-detail-24-periods',
    demo: 'extreme',
    showScreen: page => openBusiness(page, 'Mulga'),
  },
  {
    name: 'business-detail-extreme',
    demo: 'extreme',
    showScreen: page => openBusiness(page, 'Woolloomooloo'),
  },
  {
    name: 'business-detail-nil',
    demo: 'extreme',
    showScreen: page => openBusiness(page, 'Dormant'),
  },
  {
    name: 'period-delete-dialog',
    demo: 'standard',
    showScreen: page => selectPeriodAction(page, 'Oct–Dec 2026', 'Delete period'),
  },
  {
    name: 'period-form-duplicate',
    demo: 'standard',
    showScreen: async page => {
      await openBusiness(page, 'Redgum');
      await createDraft(page, 'December 2026');
    },
  },
  {
    name: 'period-form-new-dates',
    demo: 'standard',
    showScreen: async page => {
      await selectPeriodAction(page, 'Oct–Dec 2026', 'Edit period');
      await clickRadio(page, /^Jan–Mar 2027/);
      await page.getByText(/would fall outside/).waitFor();
    },
  },
  {
    name: 'period-form-finalised',
    demo: 'standard',
    showScreen: page => selectPeriodAction(page, 'Jul–Sep 2026', 'Edit period'),
  },
  { name: 'compare-labels', demo: 'standard', showScreen: page => openCompare(page) },
  {
    name: 'compare-spending',
    demo: 'standard',
    showScreen: page => openCompare(page, { tab: 'Spending' }),
  },
  {
    name: 'compare-years',
    demo: 'standard',
    showScreen: page => openCompare(page, { tab: 'Year totals' }),
  },
  {
    name: 'compare-one-period',
    demo: 'extreme',
    showScreen: page => openCompare(page, { businessName: 'Dormant' }),
  },
  {
    name: 'compare-extreme',
    demo: 'extreme',
    showScreen: async page => {
      await openCompare(page, { businessName: 'Woolloomooloo' });
      await clickButton(page, 'New period');
      await clickButton(page, 'Create draft');
      await page.getByRole('button', { name: 'Summary' }).waitFor();
      await clickButton(page, 'Back');
    },
  },
];
