import fs from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { findClippedAmounts } from './support/find-clipped-amounts';
import { listScreens, openScreen, waitForAnimations } from './support/screen-catalogue';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'build', 'screenshots');
const MAX_FULL_HEIGHT = 2400;

/** Runs in the page. Returns the greatest height that a scroll view holds beyond its bounds. */
function measureOverflowHeight() {
  const overflowHeights = [...document.body.querySelectorAll('*')]
    .filter(element => element.checkVisibility({ visibilityProperty: true }))
    .filter(element => /auto|scroll/.test(getComputedStyle(element).overflowY))
    .map(element => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflowHeights);
}

/** Captures a screen that scrolls in a viewport that is tall enough for its content. */
async function captureFullHeight(page, filePath) {
  fs.rmSync(filePath, { force: true });
  const overflowHeight = await page.evaluate(measureOverflowHeight);
  if (overflowHeight > 0) {
    const { width, height } = page.viewportSize();
    await page.setViewportSize({
      width,
      height: Math.min(height + overflowHeight, MAX_FULL_HEIGHT),
    });
    await waitForAnimations(page);
    await page.screenshot({ path: filePath });
  }
}

for (const screen of listScreens()) {
  test(screen.name, async ({ page }, { project }) => {
    const variantDirectory = path.join(OUTPUT_DIRECTORY, project.name);
    const fileName = `${screen.name}.png`;
    await openScreen(page, screen, { fontScale: project.metadata.fontScale });

    await page.screenshot({ path: path.join(variantDirectory, fileName) });
    await captureFullHeight(page, path.join(variantDirectory, 'full', fileName));

    expect(await page.evaluate(findClippedAmounts), 'clipped amounts').toEqual([]);
  });
}
