<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- UnRAR's Emscripten binding needs unsafe-eval. No book markup is loaded in this page. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self' file: 'unsafe-eval'; worker-src blob:; font-src data:; img-src blob: data:; style-src 'unsafe-inline'"
    />
    <title>Worker</title>
  </head>
  <body>
    <script src="../engineCheck.js"></script>
    <script src="main.js"></script>
  </body>
</html>
