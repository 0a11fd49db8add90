<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="theme-color" content="#1E1B4B" />
    <meta property="og:title" content="Tabaway" />
    <meta property="og:image" content="https://{{linkDomain}}/icon.png" />
    <title>Tabaway</title>
    <link rel="icon" href="/icon.png" />
    <link rel="stylesheet" href="/page.css" />
    <link rel="modulepreload" href="/messages.js" />
    <script type="module" src="/page.js"></script>
  </head>
  <body>
    <header>
      <div class="column">
        <p class="brand"><img src="/mark.svg" alt="" width="60" height="60" />tabaway</p>
        <h1 id="title"></h1>
        <p class="tagline" data-message="tagline"></p>
      </div>
    </header>

    <main class="column">
      <section class="card" id="invitation" hidden>
        <h2 data-message="codeLabel"></h2>
        <p class="code" id="code" translate="no"></p>
        <a class="button primary" id="open-app" data-message="openApp"></a>
        <button class="button" id="copy-code" data-message="copyCode" aria-live="polite"></button>
      </section>

      <section class="card" id="invalid-invitation" hidden>
        <p data-message="invalidInvitationHelp"></p>
      </section>

      <section class="card" id="sign-in" hidden>
        <p data-message="signInHelp"></p>
        <button
          class="button primary"
          id="copy-link"
          data-message="copyLink"
          aria-live="polite"
        ></button>
      </section>

      <section class="card">
        <h2 data-message="installTitle"></h2>
        <p class="secondary" id="install-help" data-message="installHelp" hidden></p>
        <div class="stores">
          <a class="button" href="https://apps.apple.com/app/id{{appStoreId}}">App Store</a>
          <a class="button" href="https://play.google.com/store/apps/details?id={{applicationId}}"
            >Google Play</a
          >
        </div>
      </section>
    </main>
  </body>
</html>
