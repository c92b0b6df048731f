const STYLES = `
  * { box-sizing: border-box; }
  body { margin: 0; color: #16211d; background: #fff; font: 14px/1.4 Inter, system-ui, sans-serif; }
  a { color: inherit; }
  .promotion { margin: 0; padding: 6px; background: #16211d; color: #fff; font-size: 12px; text-align: center; }
  header { display: flex; justify-content: space-between; padding: 12px 16px; border-bottom: 1px solid #e3e7e4; }
  header a { font-weight: 700; text-decoration: none; }
  main { max-width: 520px; margin: auto; padding: 12px 16px 24px; }
  h1 { margin: 10px 0 2px; font-size: 22px; }
  h2 { margin: 22px 0 8px; font-size: 15px; }
  p { margin: 0 0 8px; }
  img { display: block; width: 100%; border-radius: 10px; background: #f0f3f1; }
  .price { font-size: 20px; font-weight: 700; }
  del, .note { color: #59665f; font-size: 13px; font-weight: 400; }
  label { display: block; margin: 8px 0 3px; font-size: 13px; }
  input, select { width: 100%; height: 40px; padding: 0 10px; border: 1px solid #c3ccc7; border-radius: 8px; background: #fff; font: inherit; }
  button, .button { display: block; width: 100%; margin: 10px 0; padding: 12px; border: 0; border-radius: 22px; background: #16211d; color: #fff; font: inherit; font-weight: 600; text-align: center; text-decoration: none; }
  button:disabled { background: #e3e7e4; color: #59665f; }
  .cards { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; }
  .card { text-decoration: none; }
  .card span { display: block; margin-top: 4px; }
  .row { display: flex; justify-content: space-between; padding: 12px 0; border-bottom: 1px solid #e3e7e4; }
  .error { color: #b3261e; }`;

export function renderShopLayout(title: string, content: string): string {
  return `<!doctype html><html lang="en"><head>
    <meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
    <meta property="og:site_name" content="Ridgeline">
    <title>${title} · Ridgeline</title><link rel="icon" href="data:,"><style>${STYLES}</style></head>
    <body><p class="promotion">Free shipping over $50</p>
    <header><a href="/">RIDGELINE</a><a href="/cart">Cart</a></header><main>${content}</main></body></html>`;
}
