import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { listScreens, openScreen, waitForAnimations } from './support/screen-catalogue';

const FAILING_IMPACTS = ['serious', 'critical'];

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

for (const screen of listScreens()) {
  test(`${screen.name} has no serious or critical axe violation`, async ({ page }) => {
    await openScreen(page, screen);
    const light = await listViolations(page);

    await page.emulateMedia({ colorScheme: 'dark' });
    await waitForAnimations(page);
    const dark = await listViolations(page);

    expect({ light, dark }).toEqual({ light: [], dark: [] });
  });
}
