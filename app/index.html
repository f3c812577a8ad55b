<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#f3f5f8" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0c121b" media="(prefers-color-scheme: dark)" />
    <title>Campus</title>
    <link rel="manifest" href="/manifest.webmanifest" vite-ignore />
    <link rel="icon" href="/icons/192.png" vite-ignore />
    <link rel="apple-touch-icon" href="/icons/180.png" vite-ignore />
    <script async src="/warm-up.js"></script>
    <script type="module" src="./index.web.ts"></script>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
    <!-- The app must request each of these at start: see `prefetch` in the features. -->
    <link rel="preload" href="/config" as="fetch" crossorigin vite-ignore />
    <link rel="preload" href="/news/headlines" as="fetch" crossorigin vite-ignore />
    <link rel="preload" href="/events/next" as="fetch" crossorigin vite-ignore />
  </body>
</html>
