<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Potli</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <div id="root"></div>

    <template id="phone-frame">
      <main class="phone-frame">
        <iframe src="/" title="Potli"></iframe>
        <aside>
          <h1>Potli preview</h1>
          <dl>
            <dt>Parent</dt>
            <dd>+91 90000 00001</dd>
            <dt>Rider</dt>
            <dd>+91 90000 00002</dd>
          </dl>
          <p>
            Any other mobile number creates an account. The sign-in code appears
            as a message.
          </p>
          <p>
            Each tab has its own session:
            <a href="/" target="_blank" rel="noopener">open a second phone</a>
            for the rider.
          </p>
        </aside>
      </main>
    </template>

    <output
      id="incoming-message"
      class="stand-in"
      data-testid="preview-message"
      hidden
    ></output>

    <form id="scanner" class="stand-in" hidden>
      <input
        name="qrText"
        aria-label="QR text"
        placeholder="QR text"
        autocomplete="off"
        required
      />
      <button>Scan</button>
      <button id="deny-camera" type="button">Deny camera</button>
    </form>

    <dialog id="payment-sheet" aria-label="Test payment">
      <form method="dialog">
        <h2>Test payment</h2>
        <button value="succeeded">Succeed</button>
        <button value="failed">Fail</button>
        <button value="">Close</button>
      </form>
    </dialog>

    <script type="module" src="./index.ts"></script>
  </body>
</html>
