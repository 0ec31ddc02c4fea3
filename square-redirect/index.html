<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'"
    />
    <title>Return to Vanbook</title>
    <style>
      body {
        display: grid;
        place-content: center;
        gap: 16px;
        min-height: 100vh;
        margin: 0;
        padding: 0 24px;
        background: #0b1b32;
        color: #ffffff;
        font:
          17px/1.4 system-ui,
          sans-serif;
        text-align: center;
      }
      h1,
      p {
        margin: 0;
      }
      a {
        margin-top: 12px;
        padding: 16px 32px;
        border-radius: 999px;
        background: #d4af37;
        color: #0b1b32;
        font-weight: 600;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <h1>One more step</h1>
    <p>If Vanbook doesn’t open by itself, tap the button.</p>
    <a id="return-link" href="vanbook://square-auth">Return to Vanbook</a>
    <script>
      // The destination is fixed, so that the query cannot send the code to another address.
      // Chrome blocks a scripted redirect to an app, so the link carries the same URL.
      const returnLink = document.getElementById('return-link');
      returnLink.href += location.search;
      location.replace(returnLink.href);
    </script>
  </body>
</html>
