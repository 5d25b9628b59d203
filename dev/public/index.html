<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fairtide</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Stands in for the phone's black splash screen until the stored theme is known. */
      body {
        overflow: hidden;
        background: black;
      }
      #root {
        display: flex;
      }
      /* React Native for Web ignores selectionColor, and Tailwind's reset grays an empty field. */
      ::selection {
        background: rgb(var(--color-primary) / 0.6);
      }
      html body :placeholder-shown {
        color: rgb(var(--color-text));
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
