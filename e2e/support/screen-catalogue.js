import fs from 'node:fs';
import path from 'node:path';
import { openApp } from './open-app';

const SCREENS_DIRECTORY = path.join(__dirname, '..', 'screens');
const FRAME_INTERVAL_MS = 150;
const MAX_FRAME_COUNT = 10;

/** Returns the `{ name, demo, showScreen }` entries that the files in e2e/screens export. */
export function listScreens() {
  return fs
    .readdirSync(SCREENS_DIRECTORY)
    .filter(fileName => fileName.endsWith('.js'))
    .flatMap(fileName => require(path.join(SCREENS_DIRECTORY, fileName)).screens);
}

/** Waits for two equal frames. A spinner never stops, so the wait ends after MAX_FRAME_COUNT. */
export async function waitForAnimations(page) {
  let previousFrame = null;
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex += 1) {
    const frame = await page.screenshot({ type: 'jpeg', scale: 'css' });
    if (previousFrame?.equals(frame)) {
      return;
    }
    previousFrame = frame;
    await page.waitForTimeout(FRAME_INTERVAL_MS);
  }
}

export async function openScreen(page, { demo, today, showScreen }, { fontScale } = {}) {
  await openApp(page, { demo, today, fontScale });
  await showScreen(page);
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  await waitForAnimations(page);
}
