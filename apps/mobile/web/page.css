@font-face {
  font-family: Rubik-Regular;
  src: url('../src/assets/fonts/Rubik-Regular.ttf');
}

@font-face {
  font-family: Rubik-Medium;
  src: url('../src/assets/fonts/Rubik-Medium.ttf');
}

@font-face {
  font-family: Rubik-SemiBold;
  src: url('../src/assets/fonts/Rubik-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0 auto;
  overflow: clip;
}

body {
  background: light-dark(#dcd1c0, #14100d);
}

#root {
  display: flex;
  max-width: 480px;
}

:focus-visible {
  outline-color: var(--clay);
}

/*
 * Other tabs, and a form under its inner page, would be laid out and take the keyboard's focus.
 * No rule may test an ancestor's [style]: Chromium can then stop restyling it, and a screen stays blank.
 */
#root [style*='z-index: -1'],
.under-page[aria-hidden='true'] {
  content-visibility: hidden;
}

/* A covered screen keeps its layout, so going back to it is quick. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* It is shown at once when a form is saved, while the form is stored and taken apart. */
[aria-hidden='true'][style*='display: none'][inert] {
  z-index: 1;
  content-visibility: visible;
}

@media (prefers-reduced-motion: no-preference) {
  circle[stroke-dashoffset] {
    transition: stroke-dashoffset 200ms ease-out;
  }
}
