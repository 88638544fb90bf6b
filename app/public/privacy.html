<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Hockey Shots: privacy policy</title>
    <style>
      body {
        max-width: 36rem;
        margin: 0 auto;
        padding: 1rem 1.25rem;
        background: #090c11;
        color: #e8edf4;
        font:
          1rem/1.5 system-ui,
          sans-serif;
      }
      h2 {
        margin-bottom: 0;
        font-size: 1.1rem;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Privacy policy</h1>
      <p>
        Hockey Shots has no accounts, advertising, analytics or cookies. It stores nothing about you
        on its server, and shares nothing with anyone.
      </p>
      <h2>On your device</h2>
      <p>
        The players you follow, your targets, your settings, your saved cards and a copy of recent
        scores are kept on your device. Deleting the app, or clearing this site’s data in your
        browser, removes them.
      </p>
      <h2>What the server sees</h2>
      <p>
        The app talks to its own server and to no other. To answer, the server sees your IP address,
        the games and players that you open or follow, and your TV delay. It holds them in memory
        while you are connected, and your address a little longer to limit the rate of requests. It
        writes none of them to its database or its log. The company that hosts the server may keep
        network logs of its own.
      </p>
      <h2>Your photos</h2>
      <p>
        When you save a card, the app adds that picture to your photos. It never reads them. A card
        that you send goes only where you choose.
      </p>
      <h2>Questions</h2>
      <p>Write to the publisher named on the store page or site where you got the app.</p>
    </main>
  </body>
</html>
