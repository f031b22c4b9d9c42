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
