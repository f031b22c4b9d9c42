import {
  findAxeViolations,
  findClippedTexts,
  findSmallControls,
  findUnnamedControls,
  scaleText,
} from './support/accessibility';
import { getButton } from './support/actions';
import { expect, test } from './support/test';
import { runTourSection, TOUR_SECTIONS, waitForStableLayout } from './tour';

const LARGE_FONT_SCALE = 1.5;

test.use({ viewport: { width: 320, height: 692 } });

/** Polls, because a snackbar can fade or a live row can move during a check. */
function expectNoProblems(page, finders, message) {
  async function findProblems() {
    const results = await Promise.all(finders.map(find => find(page)));
    return results.flat();
  }
  return expect.poll(findProblems, { message, timeout: 45_000 }).toEqual([]);
}

async function checkView(page, viewName) {
  await expectNoProblems(
    page,
    [
      findAxeViolations,
      findUnnamedControls,
      findSmallControls,
      findClippedTexts,
    ],
    `${viewName}, light`,
  );

  await page.emulateMedia({ colorScheme: 'dark' });
  const restoreTextSize = await scaleText(page, LARGE_FONT_SCALE);
  await waitForStableLayout(page);
  await expectNoProblems(
    page,
    [findAxeViolations, findClippedTexts],
    `${viewName}, dark with large text`,
  );
  await restoreTextSize();
  await page.emulateMedia({ colorScheme: 'light' });
}

for (const [sectionName, tourSection] of Object.entries(TOUR_SECTIONS)) {
  test(`${sectionName}: every view is accessible at 320 dp`, async ({
    page,
    testbed,
    daemon,
  }) => {
    test.slow();
    await runTourSection(tourSection, { page, testbed, daemon }, viewName =>
      checkView(page, viewName),
    );
  });
}

test('the checks detect a faulty button', async ({ page }) => {
  await getButton(page, 'Paste link').evaluate(button => {
    button.style.cssText = 'min-height: 0; height: 10px; background: #ddd';
    button.lastChild.style.width = '20px';
    button.after(document.createElement('button'));
  });

  expect((await findAxeViolations(page)).join()).toContain('button-name');
  expect(await findUnnamedControls(page)).toHaveLength(1);
  expect((await findSmallControls(page)).join()).toContain('Paste link');
  expect(await findClippedTexts(page)).toEqual([
    'overflows: Paste link',
    'truncated: Paste link',
  ]);
});
