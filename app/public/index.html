<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="color-scheme"
      content="dark"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #121212;
        color: #fff;
        font-family: system-ui, sans-serif;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Live Match Tracker needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
