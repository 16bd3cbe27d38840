<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Lapwing</title>
    <link rel="icon" href="../desktop/src/window/logo.svg" />
  </head>
  <body>
    <div id="root"></div>
    <aside id="panel" aria-label="Control panel"></aside>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
