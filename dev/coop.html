<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kwian Co-op</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./src/browser/page.css" />
  </head>
  <body>
    <div id="phone"></div>
    <script type="module" src="./src/browser/coop.ts"></script>
  </body>
</html>
