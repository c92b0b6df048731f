const STYLES = `
  * { box-sizing: border-box; }
  body { margin: 0; background: #fffaf3; color: #2a1710; font: 14px/1.4 Inter, system-ui, sans-serif; }
  header { padding: 12px 16px; background: #7a2e1d; }
  header a { color: #fff; font: 19px/24px Georgia, 'DejaVu Serif', serif; text-decoration: none; }
  main { max-width: 520px; margin: auto; padding: 12px 16px 24px; }
  h1 { margin: 0 0 6px; font-size: 15px; }
  h1.display { margin: 8px 0; font: 26px/1.2 Georgia, 'DejaVu Serif', serif; }
  h2 { margin: 16px 0 8px; font-size: 14px; }
  p { margin: 0 0 10px; }
  label { display: block; margin: 6px 0 3px; font-size: 13px; }
  input, select { width: 100%; height: 38px; padding: 0 10px; border: 1px solid #d9c7b2; border-radius: 6px; background: #fff; color: inherit; font: inherit; }
  button, .button { display: block; width: 100%; margin-top: 10px; padding: 10px; border: 0; border-radius: 6px; background: #7a2e1d; color: #fff; font: inherit; font-weight: 600; text-align: center; text-decoration: none; }
  .columns { display: grid; grid-template-columns: 2fr 3fr; gap: 10px; }
  .times { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8px; }
  .times button { margin: 0; }
  .times button:disabled { background: #efe5d8; color: #7b6a5c; text-decoration: line-through; }
  .note { margin-top: 14px; color: #6d584a; font-size: 13px; }
  .error { color: #b3261e; }
  dl { display: grid; grid-template-columns: auto 1fr; gap: 6px 16px; margin: 14px 0; }
  dt { color: #6d584a; }
  dd { margin: 0; text-align: right; overflow-wrap: anywhere; }
  svg { display: block; border-radius: 10px; }`;

export function renderRestaurantLayout(title: string, content: string): string {
  return `<!doctype html><html lang="en"><head>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta property="og:site_name" content="Osteria Luna">
    <title>${title} · Osteria Luna</title><link rel="icon" href="data:,"><style>${STYLES}</style></head>
    <body><header><a href="/">Osteria Luna</a></header><main>${content}</main></body></html>`;
}
