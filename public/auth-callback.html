<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Signing in to Impulse Spending Pause</title>
    <link rel="icon" href="/icons/favicon.svg" type="image/svg+xml" />
    <script src="/auth-callback.js" defer></script>
  </head>
  <body>
    <main>
      <h1>Back to the app</h1>
      <p>If this window stays open, close it or <a href="/">open Impulse Spending Pause</a>.</p>
    </main>
  </body>
</html>
