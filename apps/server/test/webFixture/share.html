<!doctype html>
<html lang="en">
  <head>
    <title>Engine Telemetry</title>
  </head>
  <body>
    Share page
  </body>
</html>
