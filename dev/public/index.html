<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Vanbook preview</title>
    <style>
      /* react-native-web's system font stack names Roboto. Inter takes its place if installed. */
      @font-face {
        font-family: Roboto;
        font-weight: 400;
        src: local('Inter Regular'), local('Inter'), local('Roboto');
      }
      @font-face {
        font-family: Roboto;
        font-weight: 600;
        src: local('Inter SemiBold'), local('Roboto Medium');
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
      #root:empty::before {
        content: 'Loading the preview…';
        margin: auto;
        font: 14px system-ui;
        color: gray;
      }
      /* A phone draws no focus ring around a text field. */
      input,
      textarea {
        outline: none;
      }
      .desk {
        display: flex;
        flex: 1;
        align-items: center;
        justify-content: center;
        gap: 40px;
        background: #c9c5ba;
        color: #0b1b33;
        font:
          15px/1.5 Roboto,
          system-ui,
          sans-serif;
      }
      .phone {
        display: flex;
        flex: none;
        flex-direction: column;
        width: 390px;
        height: min(844px, 100vh - 48px);
        overflow: hidden;
        border: 10px solid #0b1b33;
        border-radius: 40px;
        background-color: white;
      }
      .status-bar {
        padding-left: 30px;
        font-weight: 600;
        line-height: 47px;
      }
      .phone iframe {
        flex: 1;
        border: 0;
      }
      .desk aside {
        width: 230px;
      }
      .desk a {
        color: inherit;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <template id="phone-frame">
      <main class="desk">
        <div class="phone">
          <div class="status-bar">9:41</div>
          <iframe title="Vanbook"></iframe>
        </div>
        <aside>
          <h1>Vanbook</h1>
          <p>This preview keeps its records in memory. <strong>It resets on reload.</strong></p>
          <p>The camera, calendar, contacts and Square are stand-ins.</p>
          <ul>
            <li><a href="/">First launch</a></li>
            <li><a href="/?scenario=sample">A plumber’s records</a></li>
            <li><a href="/?scenario=large">10,000 customers</a></li>
          </ul>
        </aside>
      </main>
    </template>
  </body>
</html>
