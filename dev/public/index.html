<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tuckleaf preview</title>
    <link rel="icon" href="data:," />
    <style>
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
      input,
      textarea {
        outline: none;
      }
      /* A covered screen keeps its layout, as on a phone, so its list keeps the scroll position. */
      #root [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      /* react-native-web ignores thumbColor while a switch is on. */
      div:has(+ input[role="switch"]) {
        background-color: #fffcf6 !important;
      }
      .preview {
        flex: 1;
        display: flex;
        gap: 40px;
        align-items: center;
        justify-content: center;
        color: #1a2438;
        background: #d8d3c7;
        font:
          15px/1.5 system-ui,
          sans-serif;
      }
      .preview iframe {
        width: 390px;
        height: min(820px, 100vh - 48px);
        border: 10px solid #1a2438;
        border-radius: 36px;
      }
      .preview aside {
        width: 240px;
        display: grid;
        gap: 8px;
      }
      .preview h1,
      .preview h2 {
        margin: 12px 0 0;
        font-size: 1em;
      }
      .preview button {
        padding: 8px;
        font: inherit;
      }
    </style>
    <script>
      // SQLite warns that OPFS is unavailable, which the preview does not use.
      globalThis.sqlite3ApiConfig = { warn() {} };
    </script>
    <script src="/sqlite/sqlite3.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
