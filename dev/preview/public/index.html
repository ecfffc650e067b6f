<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1, viewport-fit=cover"
    />
    <link rel="icon" href="data:," />
    <title>Plotling preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        background: #dbd5c3;
      }
      /* The transform makes the body the containing block of sheets, so they stay as wide as a phone. */
      body {
        max-width: 430px;
        margin: auto;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
      }
      /* react-native-web ignores thumbColor while a Switch is on. */
      div:has(+ input[role='switch']) {
        background: white !important;
      }
      /* A multiline input grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
