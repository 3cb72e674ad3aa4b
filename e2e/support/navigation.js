/** The start of a text that only the totals of that workspace section show. */
const TOTAL_PATTERN_BY_SECTION = { GST: /^G1 /, Wages: /^W1 /, Instalments: /^5A /, Fuel: /^7D / };

export function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function clickTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function clickRadio(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** `businessName` may be the start of the name. */
export function openBusiness(page, businessName = 'Wattle Lane Joinery') {
  return clickButton(page, new RegExp(`^${businessName}`));
}

/** Waits for the section to render, because until then the previous one's Add button is on screen. */
export async function openSection(page, name) {
  await clickTab(page, name);
  await page.getByText(TOTAL_PATTERN_BY_SECTION[name]).filter({ visible: true }).first().waitFor();
}

/** Goes from Home to a section of a period's workspace. */
export async function openWorkspace(
  page,
  { businessName, periodName = 'Oct–Dec 2026', tab = 'GST' } = {},
) {
  await openBusiness(page, businessName);
  await clickButton(page, new RegExp(`^${periodName}`));
  await openSection(page, tab);
}

/** Goes from a business to its period form, and submits the range named `periodName`. */
export async function createDraft(page, periodName) {
  await clickButton(page, 'New period');
  await clickRadio(page, new RegExp(`^${periodName}`));
  await clickButton(page, 'Create draft');
}
