const DEFAULT_TODAY = '2027-01-08';

/**
 * Opens the preview and waits until the app hides its splash screen. `demo` names a demo set;
 * without it the app starts as a fresh install. `today` fixes only the app's clock service, so
 * timers and animations run normally.
 */
export async function openApp(page, { demo, fontScale, today = DEFAULT_TODAY } = {}) {
  const options = Object.entries({ demo, fontScale, today }).filter(([, value]) => value);
  const query = new URLSearchParams(options);
  const pageErrorPromise = new Promise((_resolve, reject) => page.once('pageerror', reject));
  await Promise.race([pageErrorPromise, loadPreview(page, query)]);

  // A reload must show what was stored, so it must not seed the demo set again.
  query.delete('demo');
  await page.evaluate(url => window.history.replaceState(null, '', url), `/?${query}`);
}

async function loadPreview(page, query) {
  await page.goto(`/?${query}`);
  await page.locator('body[data-app-ready]').waitFor({ timeout: 60_000 });
}
