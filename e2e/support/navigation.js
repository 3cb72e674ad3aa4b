export function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function clickTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** `businessName` may be the start of the name. */
export function openBusiness(page, businessName = 'Wattle Lane Joinery') {
  return clickButton(page, new RegExp(`^${businessName}`));
}

/** Goes from Home to a period's workspace, and waits for its lines. */
export async function openWorkspace(page, { businessName, periodName = 'Oct–Dec 2026', tab } = {}) {
  await openBusiness(page, businessName);
  await clickButton(page, new RegExp(`^${periodName}`));
  await page.getByRole('button', { name: 'Summary' }).waitFor();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'hidden' });
  if (tab) {
    await clickTab(page, tab);
  }
}
