<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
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
      * {
        outline: none;
        /* As on a phone, the caret stays visible in an input whose text is transparent. */
        caret-color: #0c8a80;
        scrollbar-width: none;
        -webkit-tap-highlight-color: transparent;
      }
      /* Without this, Chromium treats a horizontal swipe as a pan and cancels its touch events. */
      :where(#root *) {
        touch-action: pan-y;
      }
      /* SafeAreaProvider reads the insets from the padding of an element that uses env(safe-area-inset-*). */
      body > [style*='safe-area-inset'] {
        padding: 47px 0 34px !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
