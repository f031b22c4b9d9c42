const RIGHT_TO_LEFT_MARK = '\u200F';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';

const ARABIC_SCRIPT_PATTERN = /[\u0600-\u06FF]/;
const PLACEHOLDER_PATTERN = /\{\{.+?\}\}/g;

function addControlsToTemplate(template) {
  if (!ARABIC_SCRIPT_PATTERN.test(template)) {
    return `${LEFT_TO_RIGHT_ISOLATE}${template}${POP_ISOLATE}`;
  }
  // Android takes a paragraph's direction from its first strong character,
  // which is Latin in a sentence that starts with "Wayfork".
  return (
    RIGHT_TO_LEFT_MARK +
    template.replace(
      PLACEHOLDER_PATTERN,
      `${FIRST_STRONG_ISOLATE}$&${POP_ISOLATE}`,
    )
  );
}

/**
 * Prepares a right-to-left translation: each sentence runs right to left, each
 * interpolated value keeps its own direction, and an all-Latin template such
 * as "{{value}} GB" stays left to right in any context.
 *
 * Literal Latin text that starts or ends with a symbol or digit, such as
 * "https://", needs `\u2066` before it and `\u2069` after it in the JSON.
 * @param {Object} translation - nested templates, as i18next takes them
 */
export function addBidiControls(translation) {
  return Object.fromEntries(
    Object.entries(translation).map(([key, value]) => [
      key,
      typeof value === 'string'
        ? addControlsToTemplate(value)
        : addBidiControls(value),
    ]),
  );
}
