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
      /* The splash screen, while the script is on its way. The name is drawn, since no typeface has come yet. */
      #root:not(:has([role]))::before {
        content: '';
        position: fixed;
        inset: 0;
        background: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 84 46' fill='none' stroke='%23be2f4b' stroke-width='5' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M32 7H9v16h23M20 23v14M4 37h33M63 6H48v14h16M73 3v20M73 13h7M51 30h22v12H51z'/%3E%3C/svg%3E")
          center / 84px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>도담을 쓰려면 자바스크립트가 필요해요. Dodam needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
