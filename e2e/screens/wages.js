import { fillField, pickDate, pickOption } from '../support/fields';
import { clickButton, openWorkspace } from '../support/navigation';

function openWages(page, businessName) {
  return openWorkspace(page, { businessName, tab: 'Wages' });
}

async function openPayRunForm(page) {
  await openWages(page);
  await clickButton(page, 'Add');
}

export const screens = [
  { name: 'wages', demo: 'standard', showScreen: openWages },
  { name: 'wages-empty', demo: 'extreme', showScreen: page => openWages(page, 'Dormant') },
  { name: 'wages-monthly', demo: 'extreme', showScreen: page => openWages(page, 'Woolloomooloo') },
  {
    name: 'wages-monthly-statement',
    demo: 'extreme',
    showScreen: async page => {
      await openWages(page, 'Woolloomooloo');
      await clickButton(page, /October · IAS/);
    },
  },
  {
    name: 'pay-run-form',
    demo: 'standard',
    showScreen: async page => {
      await openPayRunForm(page);
      await clickButton(page, 'Use Cabinetmaker');
    },
  },
  {
    name: 'pay-run-form-invalid',
    demo: 'standard',
    showScreen: async page => {
      await openPayRunForm(page);
      await clickButton(page, 'More options');
      await pickOption(page, 'Tax status', 'other');
      await clickButton(page, 'Save');
    },
  },
  {
    name: 'pay-run-form-edited',
    demo: 'standard',
    showScreen: async page => {
      await openWages(page);
      await clickButton(page, /Edited/);
      await clickButton(page, 'More options');
    },
  },
  {
    name: 'repeat-pay',
    demo: 'standard',
    showScreen: async page => {
      await openWages(page);
      await clickButton(page, 'Repeat a pay');
      await fillField(page, 'Employee', 'Apprentice');
      await pickDate(page, 'First pay date', '2026-10-02');
      await fillField(page, 'Gross pay', '820');
      await page.getByRole('checkbox', { name: 'Fri 9 Oct' }).click();
    },
  },
];
