<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{{words.webPages.signIn.title}}</title>
    <link rel="icon" href="/icons/favicon.svg" type="image/svg+xml" />
    <script src="/auth-callback.js" defer></script>
  </head>
  <body>
    <main>
      <h1>{{words.webPages.signIn.heading}}</h1>
      <p>{{words.webPages.signIn.help}}</p>
      <p><a href="/">{{words.webPages.signIn.link}}</a></p>
    </main>
  </body>
</html>
