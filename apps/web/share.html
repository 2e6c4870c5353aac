<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Engine Telemetry</title>
    <link rel="icon" href="/src/layout/favicon.svg" />
    <script type="module" src="/src/shareMain.tsx"></script>
  </head>
  <body>
    <noscript>Turn on JavaScript to see this drive.</noscript>
    <div id="root"></div>
  </body>
</html>
