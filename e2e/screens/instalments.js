import { fillField } from '../support/fields';
import {
  clickButton,
  clickTab,
  createDraft,
  openBusiness,
  openWorkspace,
} from '../support/navigation';

function openInstalments(page, options) {
  return openWorkspace(page, { ...options, tab: 'Instalments' });
}

export const screens = [
  {
    name: 'instalments-section-carried-forward',
    demo: 'extreme',
    showScreen: async page => {
      await openBusiness(page, 'Woolloomooloo');
      await createDraft(page, 'Jan–Mar 2027');
      await clickTab(page, 'Instalments');
    },
  },
  {
    name: 'instalments-section-extreme',
    demo: 'extreme',
    showScreen: page => openInstalments(page, { businessName: 'Woolloomooloo' }),
  },
  {
    name: 'instalments-section-empty',
    demo: 'extreme',
    showScreen: page => openInstalments(page, { businessName: 'Dormant Holdings' }),
  },
  {
    name: 'instalment-form-rate',
    demo: 'standard',
    showScreen: async page => {
      await openInstalments(page, { businessName: 'Redgum Haulage', periodName: 'December 2026' });
      await clickButton(page, 'Edit instalment');
    },
  },
  {
    name: 'instalment-form-varied',
    demo: 'standard',
    showScreen: async page => {
      await openInstalments(page);
      await clickButton(page, 'Edit instalment');
      await page.getByRole('switch', { name: 'Vary the amount' }).click();
      await fillField(page, 'T8 · Estimated tax for the year', '8,000');
      await clickButton(page, /^Use \$/);
    },
  },
];
