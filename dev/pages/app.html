<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <link rel="icon" href="data:," />
    <title>Sunisle</title>
    <style>
      @font-face {
        font-family: Bitter-Light;
        src: url(/assets/src/assets/fonts/Bitter-Light.ttf);
      }
      @font-face {
        font-family: Bitter-Regular;
        src: url(/assets/src/assets/fonts/Bitter-Regular.ttf);
      }
      @font-face {
        font-family: Bitter-SemiBold;
        src: url(/assets/src/assets/fonts/Bitter-SemiBold.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      /* In a browser, SVG ids are global, and a definition under display: none paints nothing.
         Screens below the top one therefore become invisible instead. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      defs *,
      mask * {
        visibility: visible;
      }
    </style>
  </head>
  <body>
    <div id="root" data-api-url="%API_URL%"></div>
    <script src="/dev/index.bundle?platform=web&dev=true&lazy=false"></script>
  </body>
</html>
