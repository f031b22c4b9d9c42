import fs from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { test as browserTest } from '@playwright/test';
import UPNG from 'upng-js';
import { expect, test } from '../../e2e/support/test';
import {
  runTourSection,
  TOUR_SECTIONS,
  waitForStableLayout,
} from '../../e2e/tour';
import { requestSampleSites } from '../../e2e/tour/sampleData';
import { ROOT_DIRECTORY } from '../paths';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'docs/screenshots');
const PALETTE_SIZE = 256;
const SPARKLINE_SECONDS = 60;

/** The views of the tour that the docs show. */
const COLOR_SCHEMES_BY_VIEW = {
  'first-run': 'light',
  home: 'light',
  servers: 'dark',
  add: 'dark',
  'group-members': 'light',
  data: 'light',
  connection: 'dark',
  rules: 'dark',
  service: 'light',
  'config-editor': 'dark',
  settings: 'light',
  tailscale: 'dark',
};
const OVERVIEW_VIEWS = ['home', 'servers', 'data', 'rules'];

function getImagePath(name) {
  return path.join(OUTPUT_DIRECTORY, `${name}.png`);
}

/** Reduces `png` to a palette, which makes the file far smaller. */
async function writeImage(name, png) {
  const image = UPNG.decode(png);
  const bytes = UPNG.encode(
    UPNG.toRGBA8(image),
    image.width,
    image.height,
    PALETTE_SIZE,
  );
  await fs.mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await fs.writeFile(getImagePath(name), Buffer.from(bytes));
}

/** Downloads a video segment of varying size each second, until the chart is full. */
async function fillSparkline(daemon) {
  for (let second = 0; second < SPARKLINE_SECONDS; second++) {
    const megabytes = 3 + 1.6 * Math.sin(second / 5) + Math.sin(second / 1.7);
    const url = `https://cdn.nflxvideo.net/bytes/${Math.round(megabytes * 2 ** 20)}`;
    await Promise.all([
      daemon.fetchSite(url, { appPackage: 'com.example.video' }),
      sleep(1000),
    ]);
  }
  // Keeps the sample sites at the top of Data.
  await requestSampleSites(daemon);
}

async function captureView({ page, daemon }, viewName) {
  const colorScheme = COLOR_SCHEMES_BY_VIEW[viewName];
  if (!colorScheme) {
    return;
  }
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => document.activeElement.blur());
  await expect(page.getByTestId('message-bar')).toHaveCount(0);
  if (viewName === 'home') {
    await fillSparkline(daemon);
  }
  await waitForStableLayout(page);
  await writeImage(viewName, await page.screenshot());
}

for (const [sectionName, tourSection] of Object.entries(TOUR_SECTIONS)) {
  test(`capture ${sectionName}`, async ({ page, testbed, daemon }) => {
    const fixtures = { page, testbed, daemon };
    await runTourSection(tourSection, fixtures, viewName =>
      captureView(fixtures, viewName),
    );
  });
}

browserTest('compose the overview', async ({ page }) => {
  const imageTags = await Promise.all(
    OVERVIEW_VIEWS.map(async viewName => {
      const base64 = await fs.readFile(getImagePath(viewName), 'base64');
      return `<img src="data:image/png;base64,${base64}">`;
    }),
  );
  await page.setContent(`
    <style>
      body { display: flex; gap: 20px; width: max-content; margin: 0 }
      img { width: ${page.viewportSize().width}px; border: 2px solid #8886; border-radius: 28px }
    </style>
    ${imageTags.join('')}`);
  await writeImage(
    'overview',
    await page.screenshot({ fullPage: true, omitBackground: true }),
  );
});
