<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#12389E" />
    <title>Uručeno</title>
    <link rel="icon" href="../assets/icon.svg" />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
      }
      body {
        display: flex;
        flex-direction: column;
        background: #0e1526;
      }
      main {
        display: flex;
        flex: 1 1 0;
        width: 100%;
        min-height: 0;
        max-width: 430px;
        margin: 0 auto;
        overflow: clip;
        background: #12389e;
      }
      /* A covered screen keeps its layout, as on a phone. Collapsed, its list loses its place. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      main > p {
        margin: auto;
        padding: 24px;
        color: #fff;
        font: 18px system-ui;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
