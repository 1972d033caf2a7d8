<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title id="title">{{words.web.returning.title}}</title>
    <link rel="icon" href="/icons/favicon.svg" type="image/svg+xml" />
    <script src="/auth-callback.js" defer></script>
  </head>
  <body>
    <main>
      <h1 id="heading">{{words.web.returning.heading}}</h1>
      <p id="help">{{words.web.returning.help}}</p>
      <p><a id="link" href="/">{{words.web.returning.link}}</a></p>
    </main>
  </body>
</html>
