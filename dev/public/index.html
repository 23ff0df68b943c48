<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover" />
  <title>Deckle preview</title>
  <link rel="icon" href="data:," />
  <style>
    html, body, #root { height: 100%; margin: 0; }
    body { overflow: hidden; }
    #root { display: flex; overflow: clip; user-select: none; }
    input:focus, textarea:focus { outline: none; }
  </style>
</head>
<body>
  <div id="root"></div>
  <script>
    const isProduction = new URLSearchParams(location.search).has('production');
    const script = document.createElement('script');
    script.crossOrigin = 'anonymous';
    script.src = isProduction
      ? 'http://localhost:8082/production.js'
      : '/dev/index.bundle?platform=web&dev=true&minify=false&hot=false&transform.reactCompiler=true';
    document.body.append(script);
  </script>
  <!-- The body end tag is omitted, because Expo would insert the phone entry point's script there. -->
