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
