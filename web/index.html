<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Guard Attendance</title>
    <link rel="icon" href="../src/assets/logo.svg" />
    <link
      rel="preload"
      href="./fonts/NotoSans-Regular.woff2"
      as="font"
      crossorigin
    />
    <link
      rel="preload"
      href="./fonts/NotoSans-Medium.woff2"
      as="font"
      crossorigin
    />
    <link
      rel="preload"
      href="./fonts/NotoSans-Bold.woff2"
      as="font"
      crossorigin
    />
    <link rel="stylesheet" href="./fonts/fonts.css" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="splash"><img src="../src/assets/logo.svg" alt="" /></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
