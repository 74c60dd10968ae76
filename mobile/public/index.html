<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Plan babysitting with the people you already trust." />
    <title>Lullakin</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f8f7fc;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #100f1a;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Lullakin needs JavaScript. Turn it on in your browser’s settings, then reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
