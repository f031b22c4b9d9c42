import { expect, test as baseTest } from '@playwright/test';
import { startDaemon, startTestbed } from '../../dev/harness';
import { openApp } from './openApp';

export { expect };

/** Each test gets its own testbed, its own core and a fresh install on Home. */
export const test = baseTest.extend({
  async testbed({}, provideFixture) {
    const testbed = await startTestbed();
    await provideFixture(testbed);
    await testbed.stop();
  },

  async daemon({ testbed }, provideFixture) {
    const daemon = await startDaemon(testbed);
    await provideFixture(daemon);
    await daemon.stop();
  },

  async page({ daemon, testbed, page }, provideFixture) {
    const problems = await openApp(page, { daemon, testbed });
    await provideFixture(page);
    expect(problems).toEqual([]);
  },
});
