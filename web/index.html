<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#D7141A" />
    <title>Tocsin</title>
    <link rel="icon" href="../src/assets/logo.svg" type="image/svg+xml" />
    <link
      rel="preload"
      href="../node_modules/@fontsource/inter/files/inter-latin-400-normal.woff2"
      as="font"
      fetchpriority="low"
      crossorigin
    />
    <link
      rel="preload"
      href="../node_modules/@fontsource/inter/files/inter-latin-500-normal.woff2"
      as="font"
      fetchpriority="low"
      crossorigin
    />
    <link
      rel="preload"
      href="../node_modules/@fontsource/inter/files/inter-latin-600-normal.woff2"
      as="font"
      fetchpriority="low"
      crossorigin
    />
    <link
      rel="preload"
      href="../node_modules/@fontsource/inter/files/inter-latin-700-normal.woff2"
      as="font"
      fetchpriority="low"
      crossorigin
    />
    <link rel="preload" href="./icons.generated.woff2" as="font" fetchpriority="low" crossorigin />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/main.ts"></script>
  </body>
</html>
