import AxeBuilder from '@axe-core/playwright';
import englishResources from '../../src/locales/en';
import { MIN_TOUCH_SIZE } from '../../src/utils/theme';

const CONTROL_SELECTOR =
  'button, input, textarea, [tabindex="0"], [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';
const UNNAMED_CONTROL_PATTERN =
  /^\s*- (button|checkbox|radio|searchbox|switch|tab|textbox)\b(?! ").*/gm;

function listStrings(resource) {
  return typeof resource === 'string'
    ? [resource]
    : Object.values(resource).flatMap(listStrings);
}

/** The elements that match `selector` and that a screen reader can reach. */
function getExposedElements(page, selector) {
  return page
    .locator(`:is(${selector}):not([aria-hidden=true], [aria-hidden=true] *)`)
    .filter({ visible: true });
}

/** @returns {Promise<string[]>} axe's serious and critical violations */
export async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // React Native Web strips the role of a Modal that another one covers.
    .exclude('[aria-modal]:not([role])')
    .options({ resultTypes: ['violations'] })
    // The app has no frames, and the default mode opens a page for each run.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}

export async function findUnnamedControls(page) {
  const snapshot = await page.locator('body').ariaSnapshot();
  return snapshot.match(UNNAMED_CONTROL_PATTERN) ?? [];
}

export function findSmallControls(page) {
  return getExposedElements(page, CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter(
          control =>
            Math.min(control.offsetWidth, control.offsetHeight) < minSize,
        )
        .map(
          control =>
            `${control.ariaLabel ?? control.innerText}: ${control.offsetWidth} × ${control.offsetHeight}`,
        ),
    MIN_TOUCH_SIZE,
  );
}

/** Runs in the page. Finds text that an ancestor cuts off and cannot scroll to. */
function listOverflowingTexts(elements) {
  /**
   * Approximates the glyphs' bounds. A field's label is wider and higher than
   * its text, and an ellipsis hides part of the text.
   */
  function getTextBox(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    const textBox = range.getBoundingClientRect();
    const { left, right, bottom } = element.getBoundingClientRect();
    const ascenderGap = parseFloat(getComputedStyle(element).fontSize) / 5;
    return {
      left: Math.max(left, textBox.left),
      right: Math.min(right, textBox.right),
      top: textBox.top + ascenderGap,
      bottom: Math.min(bottom, textBox.bottom),
    };
  }

  function isOverflowing(element, overflowProperty, startEdge, endEdge) {
    const box = getTextBox(element);
    for (
      let ancestor = element.parentElement;
      ancestor;
      ancestor = ancestor.parentElement
    ) {
      const overflow = getComputedStyle(ancestor)[overflowProperty];
      if (overflow === 'auto' || overflow === 'scroll') {
        return false;
      }
      const bounds = ancestor.getBoundingClientRect();
      const isOutside =
        box[startEdge] < bounds[startEdge] - 1 ||
        box[endEdge] > bounds[endEdge] + 1;
      if (overflow === 'hidden' && isOutside) {
        return true;
      }
    }
    return false;
  }

  return elements
    .filter(element => element.checkVisibility({ opacityProperty: true }))
    .filter(
      element =>
        isOverflowing(element, 'overflowX', 'left', 'right') ||
        isOverflowing(element, 'overflowY', 'top', 'bottom'),
    )
    .map(element => `overflows: ${element.innerText}`);
}

/** Runs in the page. Finds `labels` that end in an ellipsis or wrap inside a word. */
function listTruncatedLabels(elements, labels) {
  function hasEllipsis(element) {
    const halfLineHeight = parseFloat(getComputedStyle(element).fontSize) / 2;
    return (
      element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight + halfLineHeight
    );
  }

  function hasSplitWord({ firstChild: textNode }) {
    return [...textNode.textContent.matchAll(/\w+/g)].some(match => {
      const range = document.createRange();
      range.setStart(textNode, match.index);
      range.setEnd(textNode, match.index + match[0].length);
      return range.getClientRects().length > 1;
    });
  }

  return elements
    .filter(element => element.checkVisibility({ opacityProperty: true }))
    .filter(element => labels.includes(element.firstChild?.data))
    .filter(element => hasEllipsis(element) || hasSplitWord(element))
    .map(element => `truncated: ${element.innerText}`);
}

/**
 * The user's own text, such as a server name, may end in an ellipsis. The app's
 * labels may not, and no text may be cut off.
 * @returns {Promise<string[]>}
 */
export async function findClippedTexts(page) {
  const texts = getExposedElements(page, '[dir=auto]').filter({
    hasText: /\S/,
  });
  const labels = listStrings(englishResources);
  return [
    ...(await texts.evaluateAll(listOverflowingTexts)),
    ...(await texts.evaluateAll(listTruncatedLabels, labels)),
  ];
}

/** Runs in the page. */
function listClassFontSizes() {
  return [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .filter(rule => rule.style?.fontSize?.endsWith('px'))
    .map(rule => ({
      selector: rule.selectorText,
      property: 'font-size',
      size: parseFloat(rule.style.fontSize),
    }));
}

/**
 * Emulates Android's font scale by overriding inline and class font sizes.
 * As on Android, icons and avatars keep their size. So do tab labels and screen
 * titles, which Android shrinks to fit.
 * @returns {Promise<() => Promise<void>>} a function that restores the sizes
 */
export async function scaleText(page, fontScale) {
  const unscaledSelector =
    '[aria-hidden=true], [aria-hidden=true] > *, [role=tab] *, [data-testid=screen-title]';
  const inlineSizes = ['font-size', 'line-height'].flatMap(property =>
    Array.from({ length: 64 }, (_, size) => ({
      selector: `[style*="${property}: ${size}px"]`,
      property,
      size,
    })),
  );
  const classSizes = await page.evaluate(listClassFontSizes);
  const rules = [...classSizes, ...inlineSizes].map(
    ({ selector, property, size }) =>
      `${selector}:not(${unscaledSelector}) { ${property}: ${size * fontScale}px !important }`,
  );
  const styleTag = await page.addStyleTag({ content: rules.join('\n') });
  return () => styleTag.evaluate(element => element.remove());
}
