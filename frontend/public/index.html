<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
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
      #root :focus-visible,
      [aria-modal] :focus-visible {
        outline: 2px solid hsl(var(--primary));
        outline-offset: 1px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
