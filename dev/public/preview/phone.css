/* The first family of react-native-web's system font stack. */
@font-face {
  font-family: '-apple-system';
  font-weight: 100 900;
  src: url('/preview/inter.woff2');
}
:root {
  color-scheme: light dark;
  --top-inset: 50px;
  --bottom-inset: 28px;
  --label: light-dark(#171815, #f2f2ee);
  --material: light-dark(#f4f4f2, #2a2c2a);
}
html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: light-dark(#f6f5f1, #101110);
  font-family: '-apple-system', sans-serif;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}
/* A desktop browser has no safe area, so the element that measures it is given one. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--top-inset) 0 var(--bottom-inset) !important;
}
/* Approximates system font scaling. Tab bars do not scale on a phone. */
[dir='auto']:not([role='tablist'] *, [dir='auto'] *) {
  zoom: var(--font-scale, 1);
}
.status-bar,
.home-indicator,
.system-toast,
.biometric-prompt {
  position: fixed;
  z-index: 100000;
  color: var(--label);
  pointer-events: none;
}
.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--top-inset);
  padding: 2px 30px 0 44px;
  box-sizing: border-box;
  font-size: 16px;
  font-weight: 600;
}
.status-bar::before {
  content: '9:41';
}
.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: var(--label);
}
.browser-view {
  position: absolute;
  inset: 0;
  overflow: hidden;
  outline: none;
  background: #fff;
  touch-action: none;
}
.browser-view img {
  display: block;
  width: 100%;
  pointer-events: none;
  user-select: none;
}
.system-alert {
  width: 250px;
  padding: 22px 16px 16px;
  border: 0;
  border-radius: 30px;
  outline: none;
  background: var(--material);
  color: var(--label);
}
.system-alert::backdrop {
  background: #0006;
}
.system-alert h2 {
  margin: 0 8px;
  font-size: 17px;
  font-weight: 600;
}
.system-alert p {
  margin: 6px 8px 0;
  font-size: 14px;
  line-height: 19px;
}
.system-alert .actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 18px;
}
.system-alert button {
  flex: 1;
  height: 46px;
  padding: 0 14px;
  border: 0;
  border-radius: 23px;
  background: #8883;
  color: inherit;
  font: inherit;
  font-weight: 600;
  white-space: nowrap;
}
.system-alert .primary {
  background: #0a66d6;
  color: #fff;
}
.system-alert .destructive {
  color: light-dark(#b3261e, #ff9187);
}
.system-toast {
  inset: var(--top-inset) 16px auto;
  padding: 12px 16px;
  border-radius: 18px;
  background: var(--material);
  box-shadow: 0 6px 24px #0003;
  font-size: 14px;
  overflow-wrap: anywhere;
}
.biometric-prompt {
  inset: calc(50% - 76px) calc(50% - 76px);
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 12px;
  border-radius: 30px;
  background: var(--material);
  box-shadow: 0 0 0 100vmax #0004;
  font-weight: 500;
}
.biometric-prompt::before {
  content: '';
  width: 68px;
  height: 68px;
  background: #0a84ff;
  mask: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='1.3' stroke-linecap='round'%3E%3Cpath d='M2 7V6q0-4 4-4h1m10 0h1q4 0 4 4v1m0 10v1q0 4-4 4h-1M7 22H6q-4 0-4-4v-1M8 8v2m8-2v2m-4-2v5h-1m-3 3q4 3 8 0'/%3E%3C/svg%3E");
}

/* Expo shows this badge while a lazily imported module loads. */
.__expo_fast_refresh {
  display: none !important;
}
