<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
        overflow: hidden;
        /* Otherwise swiping a card to the right navigates back. */
        overscroll-behavior: none;
        /* The bold face is registered as a family of its own, and must not be thickened again. */
        font-synthesis-weight: none;
      }
      #root {
        display: flex;
        height: 100%;
      }
    </style>
  </head>
  <body>
    <noscript>Rootling needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
