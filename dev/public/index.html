<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ai Task Agent</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview/phone.css" />
    <script src="/preview/mode.js"></script>
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true">
      <svg
        viewBox="0 0 52 16"
        width="52"
        height="16"
        fill="none"
        stroke="currentColor"
        stroke-width="1.7"
        stroke-linecap="round"
      >
        <path d="M2 6a11 11 0 0 1 15 0M5 9.5a6.5 6.5 0 0 1 9 0M9.5 13h.01" />
        <rect x="26" y="2.5" width="22" height="11" rx="3.5" stroke-width="1.2" />
        <path d="M50.5 6.5v3" />
        <rect x="29" y="5.5" width="16" height="5" rx="1" fill="currentColor" />
      </svg>
    </div>
    <div class="home-indicator"></div>
  </body>
</html>
