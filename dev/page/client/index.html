<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Simulated school · Boardwand</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="page.css" />
    <link rel="stylesheet" href="controls.css" />
    <link rel="stylesheet" href="screen.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <header class="bar">
      <div class="title">
        <h1>Simulated school</h1>
        <p>
          What you do in the app shows here, and what you do here shows in the
          app.
        </p>
      </div>
      <label class="field pill"
        >Phone’s Wi-Fi <input id="wifi" type="checkbox" role="switch"
      /></label>
      <a class="pill" href="monitors.csv" download>Download all as CSV</a>
      <a id="app" class="pill primary" target="boardwand">Open the app</a>
    </header>
    <p id="notice" role="alert" hidden></p>
    <main></main>
  </body>
</html>
