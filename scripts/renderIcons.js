// Renders the launcher icons in src/assets from the logo's path.
//
// Usage: node scripts/run.mjs scripts/renderIcons.js
import { chromium } from '@playwright/test';
import { LOGO_PATH, LOGO_STROKE_WIDTH } from '../src/assets/logo';
import { BRAND_COLOR } from '../src/utils/theme';
import { getLaunchOptions } from './chromium';

const ICON_SIZE = 1024;

const ICONS = [
  { name: 'icon', viewBox: '14 14 80 80', background: BRAND_COLOR },
  { name: 'adaptive-icon', viewBox: '0 0 108 108', background: 'none' },
  { name: 'adaptive-icon-mono', viewBox: '0 0 108 108', background: 'none' },
];

async function renderIcons() {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({
    viewport: { width: ICON_SIZE, height: ICON_SIZE },
  });
  for (const { name, viewBox, background } of ICONS) {
    await page.setContent(`
      <body style="margin: 0; background: ${background}">
        <svg viewBox="${viewBox}" style="display: block">
          <path d="${LOGO_PATH}" fill="none" stroke="white"
            stroke-width="${LOGO_STROKE_WIDTH}"
            stroke-linecap="round" stroke-linejoin="round" />
        </svg>
      </body>`);
    await page.screenshot({
      path: `src/assets/${name}.png`,
      omitBackground: true,
    });
  }
  await browser.close();
}

renderIcons();
