/* Makes the browser draw the app as a phone does. */

body {
  -webkit-font-smoothing: antialiased;
}

* {
  scrollbar-width: none;
  /* FlashList corrects the scroll offset itself when rows are prepended. */
  overflow-anchor: none;
}

/* The app draws its own focus ring around a field. */
input:focus,
textarea:focus {
  outline: none;
}

/* A multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}

/*
 * react-native-safe-area-context reads the insets from the padding of an element that uses
 * env(safe-area-inset-*), which is zero in a desktop browser.
 */
body > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}
