@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url('/preview/inter.woff2');
}
:root {
  color-scheme: light dark;
  --surface: light-dark(#fff, #262826);
  --fill: light-dark(#eceae4, #363935);
  --secondary: light-dark(#55574f, #b0b3ab);
}
body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 48px;
  box-sizing: border-box;
  min-height: 100vh;
  margin: 0;
  padding: 24px;
  background: light-dark(#dddcd6, #191a19);
  color: light-dark(#171815, #f2f2ee);
  font:
    13px/18px Inter,
    sans-serif;
}
iframe {
  flex: none;
  width: 390px;
  height: 844px;
  max-height: max(640px, 100vh - 48px);
  border: 0;
  border-radius: 48px;
  box-shadow:
    0 0 0 8px #0c0d0c,
    0 0 0 9px #5b5d58,
    0 24px 60px #0005;
}
aside {
  width: 344px;
  max-height: calc(100vh - 48px);
  overflow-y: auto;
}
h1 {
  margin: 0 0 4px;
  font-size: 20px;
  line-height: 26px;
}
p {
  margin: 0;
  color: var(--secondary);
}
section {
  display: grid;
  gap: 8px;
  margin-top: 10px;
  padding: 12px 14px;
  border-radius: 16px;
  background: var(--surface);
}
h2 {
  margin: 0;
  font-size: 13px;
  font-weight: 600;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  color: var(--secondary);
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
button,
select {
  height: 30px;
  padding: 0 12px;
  border: 0;
  border-radius: 15px;
  background: var(--fill);
  color: light-dark(#171815, #f2f2ee);
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}
select {
  width: 140px;
  border-right: 8px solid transparent;
}
button:active {
  scale: 0.97;
}
