<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Spanish Coach</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100dvh;
        margin: 0;
        background: #3a4050;
      }
      #root {
        display: flex;
        width: min(390px, 100vw);
        height: min(844px, 100dvh);
        overflow: hidden;
      }
      #scripted-notice {
        position: fixed;
        top: 0;
        margin: 0;
        padding: 4px 12px;
        font: 13px system-ui;
        background: #fceba4;
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <p id="scripted-notice" hidden>Preview: the transcript is scripted, whatever you say.</p>
  </body>
</html>
