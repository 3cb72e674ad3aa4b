import { expect, test } from '@playwright/test';
import { chooseBackupFile, downloadBackup, openSettingsRow } from './support/backup';
import { clickButton } from './support/navigation';
import { openApp } from './support/open-app';

test('a downloaded backup restores the figures on Home after deleting all data', async ({
  page,
}) => {
  await openApp(page, { demo: 'standard' });
  const businessRows = page.getByRole('button', { name: /^(Redgum|Wattle|Saltbush)/ });
  await expect(businessRows).toHaveText([/\$\d/, /\$\d/, /\$\d/]);
  const expectedTexts = await businessRows.allTextContents();

  const file = await downloadBackup(page);
  await clickButton(page, 'Back');
  await clickButton(page, 'Delete all data');
  await clickButton(page, 'Delete everything');
  await expect(page.getByRole('heading', { name: 'No businesses yet' })).toBeVisible();

  await openSettingsRow(page, 'Back up and restore');
  await chooseBackupFile(page, file);
  await clickButton(page, 'Restore');

  await expect(businessRows).toHaveText(expectedTexts);
  await page.reload();
  await expect(businessRows).toHaveText(expectedTexts);
});
