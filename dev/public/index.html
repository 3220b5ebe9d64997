<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        height: 100%;
        background: #10161a;
      }

      /* A phone-width frame. The transform keeps sheets and dialogs inside it. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto !important;
        overflow: hidden;
        transform: translateX(0);
      }

      #root {
        display: flex;
        height: 100%;
      }

      /* A covered screen keeps its layout, as on a phone. Under display: none, FlashList loses its position. */
      [aria-hidden='true'][style*='display: none'],
      [hidden][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      /* react-native-web ignores thumbColor while a Switch is on. */
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
