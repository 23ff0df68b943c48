<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self' file: 'wasm-unsafe-eval'; worker-src blob:; style-src 'self' file: 'unsafe-inline'; img-src blob: data:; font-src data:; form-action 'none'"
    />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no, viewport-fit=cover"
    />
    <title>PDF</title>
    <link rel="stylesheet" href="main.css" />
  </head>
  <body>
    <script src="../engineCheck.js"></script>
    <script src="main.js"></script>
  </body>
</html>
