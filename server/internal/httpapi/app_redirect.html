<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>Rankline</title>
    <style>
      body {
        max-width: 22rem;
        margin: 30vh auto 0;
        padding: 0 1.5rem;
        font-family: system-ui, sans-serif;
        line-height: 1.5;
        text-align: center;
      }
      h1 {
        font-size: 1.4rem;
      }
    </style>
  </head>
  <body>
    <h1>Sign-in didn’t reach the app</h1>
    <p>Return to Rankline and try again.</p>
  </body>
</html>
