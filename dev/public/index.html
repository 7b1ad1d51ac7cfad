<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>نبرة</title>
    <link rel="icon" href="/favicon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        background: #131922;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      /* Phones mirror the alignment of Text in a right-to-left layout; browsers do not. */
      :not(input, textarea)[style*='text-align: left'] {
        text-align: right !important;
      }
      :not(input, textarea)[style*='text-align: right'] {
        text-align: left !important;
      }

      /* A desktop window shows a phone-sized frame. Paint containment keeps modals inside it. */
      @media (pointer: fine) and (min-width: 900px) {
        html {
          display: grid;
          place-items: center;
          background: #39414e;
        }
        body {
          width: 390px;
          height: min(844px, 100vh - 24px);
          border-radius: 20px;
          box-shadow: 0 0 0 8px #05080d;
          contain: paint;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
