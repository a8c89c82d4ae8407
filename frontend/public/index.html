<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="description"
      content="Weet wat er speelt in je buurt. Meldingen, evenementen en hulp van je buren."
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: hsl(var(--background));
      }
      #root {
        display: flex;
      }
      body :focus-visible {
        outline: 2px solid hsl(var(--primary));
        outline-offset: 1px;
      }
      body :is(input, textarea, canvas):focus-visible {
        outline-offset: -1px;
      }
      body [aria-invalid='true']:focus-visible {
        outline-color: hsl(var(--danger));
      }
      /* Painted while the script loads. */
      #root:not(:empty) + #shell {
        display: none;
      }
      #shell {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        text-align: center;
        font:
          800 1.5rem system-ui,
          sans-serif;
        color: hsl(var(--foreground));
      }
      #shell svg {
        display: block;
        margin: 0 auto 0.5rem;
        fill: hsl(var(--primary));
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="shell">
      <svg viewBox="-47 -35 94 94" width="72" height="72" aria-hidden="true">
        <path
          fill-rule="evenodd"
          d="M0 58C-12 42-35 23-35 0a35 35 0 0 1 70 0C35 23 12 42 0 58zM0-19l18 16v19H5V4H-5v12h-13V-3z"
        />
      </svg>
      Buurtbaken
      <noscript><p>Zet JavaScript aan. Turn on JavaScript.</p></noscript>
    </div>
  </body>
</html>
