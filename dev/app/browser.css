/* Makes the browser preview behave like a phone. */

body {
  background: #02040a;
  color-scheme: dark;
}

#root {
  max-width: 430px;
  margin: 0 auto;
}

[aria-modal="true"] {
  max-width: 430px;
  margin: 0 auto !important;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

/* React Native swaps left and right text alignment in a right-to-left layout. */
:dir(rtl) > .text-left {
  text-align: right;
}
