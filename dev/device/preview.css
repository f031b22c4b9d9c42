/*
 * On Android a covered screen keeps its layout. Under the browser navigator's
 * `display: none`, FlashList would measure every row as empty.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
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
 * Paper positions field labels and button icons with left and right, which
 * only Android swaps, so the browser keeps both left to right.
 */
[dir='rtl'] :has(> [data-testid='text-input-outline']),
[dir='rtl'] :has(> [data-testid='button-icon-container']) {
  direction: ltr;
}

/*
 * React Native Web resolves `paddingStart` without the `direction` style, so
 * the config editor's gutter has to follow its padding to the right.
 */
[dir='rtl'] [style*='direction: ltr']:has(textarea) {
  direction: rtl !important;
}
