@tailwind base;
@tailwind components;
@tailwind utilities;

/* A scrolling area reaches the window's edge, beyond which a focus ring is out of sight. */
[data-scroll-area]:focus-visible {
  outline-offset: -2px;
}

/*
 * The navigators hide a screen with `display: none`. A list in it then measures its rows at zero,
 * draws them all and loses its place. This hides the screen as fully, but keeps its layout.
 */
[aria-hidden='true'][style*='display: none'],
[style*='display: none']:has(> [aria-hidden='true']) {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}
