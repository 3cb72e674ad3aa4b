import { fillField, pickCategory } from '../support/fields';
import { clickButton, clickRadio, openWorkspace } from '../support/navigation';

const openExtremePeriod = page => openWorkspace(page, { businessName: 'Woolloomooloo' });

async function openPurchaseForm(page, amountText) {
  await openWorkspace(page);
  await clickButton(page, 'Add');
  await clickRadio(page, 'Purchase');
  await fillField(page, 'Amount paid', amountText);
}

export const screens = [
  { name: 'gst-section', demo: 'standard', showScreen: page => openWorkspace(page) },
  { name: 'gst-section-extreme', demo: 'extreme', showScreen: openExtremePeriod },
  {
    name: 'gst-section-empty',
    demo: 'extreme',
    showScreen: page => openWorkspace(page, { businessName: 'Dormant Holdings' }),
  },
  {
    name: 'gst-section-no-matches',
    demo: 'standard',
    showScreen: async page => {
      await openWorkspace(page);
      await clickButton(page, 'Search');
      await page.getByRole('searchbox').fill('piano');
      await page.getByText('No matches').waitFor();
    },
  },
  {
    name: 'gst-label-help',
    demo: 'standard',
    showScreen: async page => {
      await openWorkspace(page, { businessName: 'Saltbush Studio' });
      await clickButton(page, 'What these labels mean');
    },
  },
  {
    name: 'transaction-form',
    demo: 'standard',
    showScreen: async page => {
      await openPurchaseForm(page, '88.00');
      await fillField(page, 'Description', 'mob');
      await clickButton(page, 'Use Mobile plan');
    },
  },
  {
    name: 'transaction-form-suggestions',
    demo: 'standard',
    showScreen: async page => {
      await openPurchaseForm(page, '');
      await clickButton(page, 'More options');
      await fillField(page, 'Description', 'Work');
    },
  },
  {
    name: 'transaction-category-sheet',
    demo: 'standard',
    showScreen: async page => {
      await openPurchaseForm(page, '88');
      await pickCategory(page, 'Fuel');
      await clickButton(page, /^Category,/);
    },
  },
  {
    name: 'transaction-form-invalid',
    demo: 'standard',
    showScreen: async page => {
      await openPurchaseForm(page, '77,000');
      await pickCategory(page, 'Car purchase');
      await clickButton(page, 'Work it out from kilometres');
      await clickButton(page, 'Save');
    },
  },
  {
    name: 'transaction-form-review',
    demo: 'extreme',
    showScreen: async page => {
      await openExtremePeriod(page);
      await clickRadio(page, 'To review');
      await page.getByText('To review 3').waitFor();
      await clickButton(page, /^CARD TERMINAL/);
    },
  },
  {
    name: 'transaction-form-finalised',
    demo: 'standard',
    showScreen: async page => {
      await openWorkspace(page, { businessName: 'Saltbush Studio' });
      await page
        .getByRole('button', { name: /Purchase · Taxable/ })
        .first()
        .click();
    },
  },
];
