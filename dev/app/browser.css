/* Makes the browser preview lay out like a phone. Native bundles ignore this file. */

/* The stack hides a covered screen with `display: none`, which resets its list's scroll offset. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* An inactive tab is only moved behind the active one, where it can still receive focus. */
[style*="z-index: -1"] {
  visibility: hidden;
}

/* Yoga's defaults for a `Text`, which react-native-web applies only to a `View`. */
:where([dir]) {
  flex-shrink: 0;
  min-width: 0;
}

input,
textarea {
  outline: none;
}

div.rich-text-content {
  font: inherit;
  color: inherit;
}

textarea.rich-text-overlay {
  position: absolute;
  inset: 0;
  overflow: hidden;
  font: inherit;
  color: transparent;
  caret-color: var(--accent);
}
