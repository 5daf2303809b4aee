#root {
  display: flex;
  flex-direction: column;
}

/* A covered screen keeps its layout, as on a phone. Otherwise its rows measure 0 and FlashList mounts them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The browser only stacks an inactive tab behind the active one, which leaves its controls focusable. */
[style*='z-index: -1'] {
  visibility: hidden;
}

/* The default font on Linux is much wider than a phone's. Monospaced text keeps its inline font family. */
:is([dir], input, textarea) {
  font-family: var(--font-family);
}

[style*='system-ui'] {
  font-family: var(--font-family) !important;
}

/* A phone has overlay scrollbars, no focus ring on text inputs, and a white thumb on switches. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

div:has(+ input[role='switch']) {
  background-color: white !important;
}
