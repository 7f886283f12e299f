<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#181B1F" />
    <title>Shuttle</title>
    <link rel="icon" href="/icon.png" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #282c32;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Shuttle needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
