<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>SenseGrade preview</title>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <script type="module" src="./preview/panel/main.tsx"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
