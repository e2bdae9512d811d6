<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#4A6491" />
    <link rel="manifest" href="manifest.webmanifest" />
    <link rel="apple-touch-icon" href="icon-192.png" />
    <title>Ragozó</title>
    <script>
      // Before the first paint, so that a dark choice never starts on white.
      try {
        const { appearance } = JSON.parse(localStorage.getItem('ragozo.settings'));
        document.documentElement.dataset.appearance = appearance;
      } catch {
        // No settings can be read, so the system decides.
      }
    </script>
    <style>
      html {
        color-scheme: light dark;
      }
      html[data-appearance='light'] {
        color-scheme: light;
      }
      html[data-appearance='dark'] {
        color-scheme: dark;
      }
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
      }
      #announcer {
        position: fixed;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
    </style>
  </head>
  <body>
    <noscript>Ragozó needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcer" aria-live="polite"></div>
  </body>
</html>
