<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Highbeam</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
      }
      /* A phone's layout lets text shrink below its longest word. */
      :where([dir='auto']) {
        min-width: 0;
      }
      /* A phone aligns right-to-left text with the layout. An inline textAlign overrides this. */
      [dir='auto']:not(input, textarea) {
        text-align: left;
      }
      /* A phone draws no focus ring around an input. */
      input:focus,
      textarea:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
