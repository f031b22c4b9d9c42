import { tourFirstRun } from './firstRun';
import { tourHomeAndData } from './homeAndData';
import { tourRuleConfig, tourRules } from './rules';
import { tourServers } from './servers';
import { tourSettings } from './settings';

/**
 * @typedef {Object} TourContext
 * @prop {import('@playwright/test').Page} page - a fresh install on Home
 * @prop {Object} testbed
 * @prop {Object} daemon
 * @prop {(viewName: string, readyLocator: import('@playwright/test').Locator) => Promise<void>} visitView
 */

/** Together, these open every screen and each main sheet and dialog. */
export const TOUR_SECTIONS = {
  'first run': tourFirstRun,
  'Home and Data': tourHomeAndData,
  Servers: tourServers,
  Rules: tourRules,
  'rule config': tourRuleConfig,
  Settings: tourSettings,
};

const STABLE_FRAME_COUNT = 6;

/** Waits until no text has moved or faded for several frames. */
export function waitForStableLayout(page) {
  return page.evaluate(async requiredFrameCount => {
    const readLayout = () =>
      JSON.stringify(
        [...document.querySelectorAll('[dir=auto], [style*=opacity]')]
          .filter(element => !element.closest('[role=progressbar]'))
          .map(element => [
            element.getBoundingClientRect(),
            element.style.opacity,
          ]),
      );
    await document.fonts.ready;
    let previousLayout = null;
    let frameCount = 0;
    while (frameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const layout = readLayout();
      frameCount = layout === previousLayout ? frameCount + 1 : 0;
      previousLayout = layout;
    }
  }, STABLE_FRAME_COUNT);
}

/**
 * @param {(context: TourContext) => Promise<void>} tourSection
 * @param {(viewName: string) => Promise<void>} onView - runs once each view has settled
 */
export function runTourSection(tourSection, fixtures, onView) {
  async function visitView(viewName, readyLocator) {
    await readyLocator.waitFor();
    await fixtures.page.mouse.move(0, 0);
    await waitForStableLayout(fixtures.page);
    await onView(viewName);
  }
  return tourSection({ ...fixtures, visitView });
}
