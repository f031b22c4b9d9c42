/*
 * On Android a covered screen keeps its layout. Under the browser navigator's
 * `display: none`, FlashList would measure every row as empty.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/*
 * Android calls onLayout when a view moves, and the browser only when it is
 * resized. Dragging needs each row's offset, so a row's width follows its index.
 */
:has(> [data-testid='rule-row']) {
  margin-right: calc(sibling-index() * 0.05px);
}

/* Android draws no focus ring inside a text field. */
input,
textarea {
  outline: none;
}

/* Android takes each paragraph's direction from its first strong character. */
[dir='rtl'] [dir='auto'] {
  unicode-bidi: plaintext;
}

/*
 * Android mirrors `textAlign: 'left'`, the default of Paper's Text. The
 * selector matches React Native Web's generated class for that declaration.
 */
[dir='rtl'] [dir='auto'][class*='-fdjqy7'] {
  text-align: right;
}

/*
 * Paper positions field labels with left and right, which only Android swaps,
 * so the browser keeps fields left to right.
 */
[dir='rtl'] :has(> [data-testid='text-input-outline']) {
  direction: ltr;
}

/*
 * React Native Web resolves `paddingStart` without the `direction` style, so
 * the config editor's gutter has to follow its padding to the right.
 */
[dir='rtl'] [style*='direction: ltr']:has(textarea) {
  direction: rtl !important;
}
