<!doctype html>
<html lang="en">
  <head>
    <title>Engine Telemetry</title>
  </head>
  <body>
    Dashboard page
  </body>
</html>
