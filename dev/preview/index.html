<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Porchlight preview</title>
    <style>
      :root {
        color-scheme: light dark;
        --surface: light-dark(#fff, #1a1f2b);
        --border: light-dark(#d5dae3, #2b3242);
        --muted: light-dark(#586070, #a3acbd);
        --primary: light-dark(#1a56db, #7fa9ff);
        accent-color: var(--primary);
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 32px;
        height: 100dvh;
        margin: 0;
        background: light-dark(#dde1ea, #07090e);
        font:
          14px/20px system-ui,
          sans-serif;
      }
      iframe,
      aside {
        height: min(844px, 100dvh - 48px);
      }
      iframe {
        flex: none;
        width: 390px;
        border: 10px solid light-dark(#15181f, #2b3242);
        border-radius: 52px;
        background: var(--surface);
      }
      aside {
        width: 380px;
        overflow-y: auto;
      }
      details {
        margin-bottom: 8px;
        padding: 10px 14px;
        border-radius: 12px;
        background: var(--surface);
      }
      summary {
        font-weight: 600;
        cursor: pointer;
      }
      details > div {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
        margin-top: 10px;
      }
      label {
        display: flex;
        align-items: center;
        justify-content: space-between;
        width: 100%;
      }
      button,
      select,
      input {
        padding: 5px 10px;
        border: 1px solid var(--border);
        border-radius: 8px;
        background: var(--surface);
        font: inherit;
      }
      button:enabled {
        cursor: pointer;
      }
      button:enabled:hover,
      button[aria-pressed='true'] {
        border-color: var(--primary);
        color: var(--primary);
      }
      p,
      article {
        width: 100%;
        margin: 0;
        overflow-wrap: anywhere;
        white-space: pre-line;
      }
      p {
        color: var(--muted);
      }
      p[role='alert'] {
        color: light-dark(#c8102e, #ff8593);
      }
      article {
        padding-top: 8px;
        border-top: 1px solid var(--border);
      }
      @media (width < 840px) {
        iframe {
          width: 100vw;
          height: 100dvh;
          border: 0;
          border-radius: 0;
        }
        aside {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <!-- The frame gives the app a window of a phone's size. Its script renders the panel. -->
    <iframe title="Phone" src="phone.html"></iframe>
    <aside id="simulator" aria-label="Simulator"></aside>
  </body>
</html>
