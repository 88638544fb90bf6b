<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      /* Dark before the bundle has loaded, so the page never flashes white. */
      html,
      body {
        height: 100%;
        background: #090c11;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
        flex: 1;
      }
    </style>
  </head>
  <body>
    <noscript>Hockey Shots needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
