const { defineConfig } = require('@playwright/test');
const baseConfig = require('./playwright.config');

const LAYOUTS = [
  { suffix: '', viewport: { width: 390, height: 844 } },
  { suffix: '-small', viewport: { width: 320, height: 568 } },
  { suffix: '-large-text', viewport: { width: 390, height: 844 }, fontScale: 2 },
];

module.exports = defineConfig({
  ...baseConfig,
  testMatch: 'capture-screenshots.js',
  projects: ['light', 'dark'].flatMap(colorScheme =>
    LAYOUTS.map(({ suffix, viewport, fontScale }) => ({
      name: colorScheme + suffix,
      metadata: { fontScale },
      use: { colorScheme, viewport, deviceScaleFactor: 2 },
    })),
  ),
});
