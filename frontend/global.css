@tailwind base;
@tailwind components;
@tailwind utilities;

/* A scrolling area reaches the window's edge, beyond which a focus ring is out of sight. */
[data-scroll-area]:focus-visible {
  outline-offset: -2px;
}
