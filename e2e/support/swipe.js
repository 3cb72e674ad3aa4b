const STEP_COUNT = 12;
const EDGE_INSET = 8;
const RELEASE_DELAY_MS = 150;

/** Drags one finger `distance` points to the left, from the right edge of `locator`. */
export async function swipeLeft(locator, distance = 160) {
  // A trial tap waits until the element is in view, uncovered and no longer moving.
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  const startX = box.x + box.width - EDGE_INSET;
  const y = box.y + box.height / 2;

  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [{ x: startX, y }]);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await dispatchTouch('touchMove', [{ x: startX - (distance * step) / STEP_COUNT, y }]);
  }
  // Lifting a moving finger starts a fling, and Chromium discards the tap that stops one.
  await page.waitForTimeout(RELEASE_DELAY_MS);
  await dispatchTouch('touchEnd', []);
  await session.detach();
}
