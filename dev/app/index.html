<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Campus</title>
    <link rel="icon" href="/icons/192.png" vite-ignore />
    <script type="module" src="./index.web.ts"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
