<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        height: 100%;
        background: light-dark(#cfd8dc, #000);
      }
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto !important;
        overflow: hidden;
        /* Modals have a fixed position. Containment keeps them within the phone's width. */
        contain: paint;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* Gesture Handler's web build ignores touchAction, so a chart would block touch scrolling. */
      div:has(> [role='img']) {
        touch-action: pan-y !important;
      }
      /* react-native-web ignores thumbColor while a switch is on. */
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
