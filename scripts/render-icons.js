// Renders the PNG files in assets/ from assets/tally-mark.svg.
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { findChromium } = require('./find-chromium');

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');
const IMAGE_SIZE = { width: 1024, height: 1024 };
const BRAND_GRADIENT = 'linear-gradient(135deg, #5B45D6, #14779A)';

// Android shows only the middle two thirds of an adaptive icon, so that mark is smaller.
const IMAGES = [
  { fileName: 'icon.png', background: BRAND_GRADIENT, markWidth: '72%' },
  { fileName: 'splash-icon.png', background: BRAND_GRADIENT, markWidth: '72%', radius: '28%' },
  { fileName: 'adaptive-icon-foreground.png', background: 'none', markWidth: '48%' },
  { fileName: 'adaptive-icon-background.png', background: BRAND_GRADIENT, markWidth: '0' },
];

function buildHtml({ background, markWidth, radius = '0' }, markSvg) {
  return `<style>
    div { position: fixed; inset: 0; display: grid; place-items: center; }
    div { background: ${background}; border-radius: ${radius}; }
    svg { width: ${markWidth}; }
  </style><div>${markSvg}</div>`;
}

async function renderIcons() {
  const markSvg = fs.readFileSync(path.join(ASSETS_DIRECTORY, 'tally-mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: IMAGE_SIZE });
  for (const image of IMAGES) {
    await page.setContent(buildHtml(image, markSvg));
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, image.fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

renderIcons();
