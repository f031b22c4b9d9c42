const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);
const FLAG_PATTERN = /[\u{1F1E6}-\u{1F1FF}]{2}/u;

/** @param {string} countryCode - upper-case ISO 3166-1 alpha-2 */
export function toFlagEmoji(countryCode) {
  return countryCode.replace(/[A-Z]/g, letter =>
    String.fromCodePoint(letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
}

/** @returns {?string} the first flag emoji in `text` */
export function findFlagEmoji(text) {
  return FLAG_PATTERN.exec(text)?.[0] ?? null;
}
