<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ai Task Agent preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview/shell.css" />
  </head>
  <body>
    <iframe src="/phone" title="Phone" allow="clipboard-write"></iframe>
    <aside id="panel" aria-label="Preview controls"></aside>
  </body>
</html>
