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

/* Phones of this size have a home button and no notch. */
@media (max-width: 375px) and (max-height: 667px) {
  body > [style*='safe-area-inset'] {
    padding: 20px 0 0 !important;
  }
}

/* react-native-web draws a small switch with a teal thumb. These rules give it the iOS geometry. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > div:first-child {
  height: 100% !important;
  border-radius: 16px !important;
}

div:has(+ input[role='switch']) {
  inset-inline-start: 2px !important;
  width: 27px !important;
  height: 27px !important;
  margin: 2px 0 !important;
  background-color: white !important;
}

div:has(+ input[role='switch']:checked) {
  inset-inline-start: 22px !important;
}

/* A Modal focuses its first focusable element, which in a sheet is the backdrop or the summary. */
[aria-modal] button:empty,
[aria-modal] div[tabindex='0']:not([role]) {
  outline: none;
}

/* A browser scrolls a clipped view to reveal a focused child, which displaces a sheet. */
[aria-modal] [style*='overflow: hidden'] {
  overflow: clip !important;
}

/* A browser drags an image out of the page, which cancels a swipe that starts on it. */
img {
  -webkit-user-drag: none;
}

/*
 * A phone keeps the layout of a covered screen. The web navigator sets `display: none`, in which
 * FlashList measures rows as zero and loses its scroll position.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
}

[aria-hidden='true'][style*='display: none'],
[aria-hidden='true'][style*='display: none'] [style*='visibility'] {
  visibility: hidden !important;
}
