<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tagroll</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/stand-in.css" />
  </head>
  <body>
    <main id="phone"><div id="root"></div></main>
  </body>
</html>
