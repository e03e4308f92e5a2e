<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 40px;
        margin: 0;
        overflow: hidden;
        background: #000;
        color-scheme: dark;
      }
      #phone {
        position: relative;
        flex: none;
        overflow: clip;
        background: #000;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A phone draws no focus ring around a text field. */
      #root :is(input, textarea) {
        outline: none;
      }
      #panel {
        display: none;
        flex: none;
        max-height: calc(100% - 32px);
        overflow-y: auto;
        border-radius: 14px;
      }
      #panel .lil-gui {
        --width: 290px;
        --font-family: Geist_400Regular, system-ui, sans-serif;
        --font-family-mono: GeistMono_500Medium, monospace;
        --font-size: 12px;
        --input-font-size: 12px;
        --widget-height: 24px;
        --padding: 12px;
        --spacing: 6px;
        --widget-border-radius: 6px;
        --background-color: #141416;
        --title-background-color: #1c1c1f;
        --widget-color: #2c2c31;
        --number-color: #d4ff4f;
        --string-color: #d4ff4f;
      }
      body.desktop {
        background: #26272b;
      }
      .desktop #panel {
        display: block;
      }
      .desktop #phone {
        border-radius: 48px;
        box-shadow:
          0 0 0 8px #000,
          0 0 0 9px #4a4b52;
      }
      /* The camera cutout, which shows the side that the lens is on. */
      .desktop #phone::after {
        content: '';
        position: absolute;
        inset: 11px 0 auto;
        width: 126px;
        height: 36px;
        margin: auto;
        border-radius: 18px;
        background: #000;
        outline: 1px solid #1c1c1f;
        pointer-events: none;
      }
      .desktop #phone.landscape_left::after {
        inset: 0 auto 0 11px;
        width: 36px;
        height: 126px;
      }
      .desktop #phone.landscape_right::after {
        inset: 0 11px 0 auto;
        width: 36px;
        height: 126px;
      }
    </style>
  </head>
  <body>
    <div id="phone"><div id="root"></div></div>
    <aside id="panel"></aside>
  </body>
</html>
