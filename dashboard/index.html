<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="../assets/favicon.png" />
    <title>Sillmark</title>
  </head>
  <body class="bg-canvas text-label text-ink">
    <div id="root"></div>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
