<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="{{light.page}}" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="{{dark.page}}" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
  </head>
  <body>
    <noscript>{{words.appName}} needs JavaScript.</noscript>
    <div id="root"></div>
    <!-- Home's outline, seen until the app covers it. It has no words, as the language comes later. -->
    <div id="frame" aria-hidden="true" class="fixed inset-0 -z-10 flex flex-col">
      <div class="mx-auto flex w-full max-w-column flex-1 flex-col overflow-hidden px-lg">
        <div class="my-[12px] h-[40px] w-[40px] shrink-0 text-accent">{{{mark}}}</div>
        <div class="h-[168px] rounded-card border border-raised bg-card">
          <!-- Has the browser find the app's fonts while the script downloads. -->
          <p class="invisible">0 <span class="font-semibold">0</span> <b>0</b> 🧊</p>
        </div>
        <div class="mb-sm mt-auto h-touch shrink-0 rounded-button bg-raised"></div>
      </div>
      <div class="h-[64px] border-t border-raised bg-card"></div>
    </div>
  </body>
</html>
