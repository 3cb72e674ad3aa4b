import { expect } from '@playwright/test';
import { fillField, pickDate } from '../support/fields';
import { clickButton, openBusiness, openWorkspace } from '../support/navigation';

async function openBusinessForm(page) {
  await openBusiness(page);
  await clickButton(page, 'Edit business');
}

async function openWorkspaceMenu(page) {
  await openWorkspace(page);
  await clickButton(page, 'Period options');
}

async function fillManualEntry(page) {
  await openWorkspaceMenu(page);
  await clickButton(page, 'Correct an earlier BAS');
  await fillField(page, 'Amount', '182.50');
}

export const screens = [
  { name: 'business-form', demo: 'standard', showScreen: openBusinessForm },
  {
    name: 'business-form-invalid',
    demo: 'empty',
    showScreen: async page => {
      await clickButton(page, 'Add business');
      await fillField(page, 'ABN', '12345678901');
      await clickButton(page, 'Save');
    },
  },
  {
    name: 'business-delete-dialog',
    demo: 'standard',
    showScreen: async page => {
      await openBusinessForm(page);
      await clickButton(page, 'Delete business');
    },
  },
  {
    name: 'workspace-finalise-dialog',
    demo: 'standard',
    showScreen: async page => {
      await openWorkspace(page);
      await clickButton(page, 'Mark finalised');
      await page.getByRole('dialog').waitFor();
    },
  },
  { name: 'workspace-menu', demo: 'standard', showScreen: openWorkspaceMenu },
  { name: 'manual-entry-form', demo: 'standard', showScreen: fillManualEntry },
  {
    name: 'manual-entry-outside-period',
    demo: 'standard',
    showScreen: async page => {
      await fillManualEntry(page);
      await pickDate(page, 'Date', '2027-01-04');
      await clickButton(page, 'Save');
    },
  },
  {
    name: 'manual-entry-undo-toast',
    demo: 'standard',
    showScreen: async page => {
      await fillManualEntry(page);
      await clickButton(page, 'Save, add another');
      await expect(page.getByRole('textbox', { name: 'Amount' })).toBeEmpty();
      await fillField(page, 'Amount', '40');
      await clickButton(page, 'Save');
      await clickButton(page, /182\.50/);
      await clickButton(page, 'Delete manual entry');
      await page.getByRole('button', { name: 'Undo' }).waitFor();
    },
  },
];
