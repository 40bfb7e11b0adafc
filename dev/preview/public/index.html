<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Rankline</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/phone.css" />
    <link rel="stylesheet" href="/desktop.css" />
    <script defer src="/bundle.js"></script>
  </head>
  <body></body>
</html>
