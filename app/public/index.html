<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAF6EF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#16140F" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html {
        background-color: light-dark(#faf6ef, #16140f);
      }
      /* react-native-web needs a full-height root, and scrolls inside it. */
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A multiline field grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
      /* See ListCell.web.tsx. */
      div:has(> [data-list-cell]) {
        reading-flow: source-order;
      }
    </style>
    <script src="/restoreColorScheme.js"></script>
    <script src="/warmUpBrowser.js" async></script>
  </head>
  <body>
    <noscript>Reading Habit needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
