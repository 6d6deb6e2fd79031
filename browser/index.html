<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#2a2a2a" />
    <title>Top Up Marketplace</title>
    <link rel="icon" href="../app/assets/icon.svg" />
    <link rel="stylesheet" href="./src/page.css" />
  </head>
  <body>
    <main id="phone"></main>
    <script type="module" src="./src/%MODE%/main.tsx"></script>
  </body>
</html>
