export const CODE_TEXT_STYLE = {
  fontFamily: 'monospace',
  fontSize: 13,
  lineHeight: 22,
  includeFontPadding: false,
};

/** A monospace glyph is 0.6 em wide. */
const DIGIT_WIDTH = CODE_TEXT_STYLE.fontSize * 0.62;
const GUTTER_PADDING = 30;

export function getGutterWidth(lastLine, fontScale) {
  const digitCount = Math.max(2, String(lastLine).length);
  return Math.ceil(GUTTER_PADDING + digitCount * DIGIT_WIDTH * fontScale);
}

export const ICONS_BY_SEVERITY = { error: 'close-circle', warning: 'alert' };
