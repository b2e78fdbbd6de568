<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #fffbf7;
        word-break: keep-all;
        overflow-wrap: anywhere;
      }
      #root {
        display: flex;
        flex: 1;
      }
      /* The splash screen, while the script is on its way. */
      #root:not(:has([role]))::before {
        content: '도담';
        position: fixed;
        inset: 0;
        display: grid;
        place-items: center;
        font:
          bold 40px system-ui,
          sans-serif;
        color: #be2f4b;
      }
    </style>
  </head>
  <body>
    <noscript>도담을 쓰려면 자바스크립트가 필요해요. Dodam needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
