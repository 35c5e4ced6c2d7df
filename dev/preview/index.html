<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Rehearsa preview</title>
    <style>
      /* react-native-web's system font list starts with this family. It gets Android's faces. */
      @font-face {
        font-family: -apple-system;
        font-weight: 400;
        src: url(/fonts/PlusJakartaSans-Regular.ttf);
      }
      @font-face {
        font-family: -apple-system;
        font-weight: 500;
        src: url(/fonts/PlusJakartaSans-Medium.ttf);
      }
      @font-face {
        font-family: -apple-system;
        font-weight: 700;
        src: url(/fonts/PlusJakartaSans-Bold.ttf);
      }
      body {
        margin: 0;
        background: #27272a;
      }
      #root {
        display: flex;
        height: 100vh;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
      }
      input,
      textarea {
        outline: none;
      }
      /* react-native-web ignores `thumbColor` while a switch is on. */
      div:has(> input[role='switch']) > div:nth-child(2) {
        background-color: #fff !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./index.tsx"></script>
  </body>
</html>
