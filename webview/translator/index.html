<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- Bergamot's glue code needs unsafe-eval. This page receives plain text and renders nothing. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self' file: 'unsafe-eval'"
    />
    <title>Translator</title>
  </head>
  <body>
    <script src="../engineCheck.js"></script>
    <script src="main.js"></script>
  </body>
</html>
