@import 'leaflet/dist/leaflet.css';

@font-face {
  font-family: Pretendard-Regular;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Regular.woff2');
}

@font-face {
  font-family: Pretendard-SemiBold;
  src: url('pretendard/dist/web/static/woff2/Pretendard-SemiBold.woff2');
}

@font-face {
  font-family: Pretendard-Bold;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Bold.woff2');
}

:root {
  color-scheme: light dark;
}

#root {
  display: flex;
  height: 100dvh;
  overflow: clip;
}

/* A phone has no scrollbar gutters and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* As in Yoga, a Text in a row can shrink below the width of its longest word. */
:where([dir='auto']) {
  min-width: 0;
}

/* As on a phone, a multiline field grows with its text, and `thumbColor` applies in both states. */
textarea {
  field-sizing: content;
}

div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* SafeAreaProvider measures an element padded by env(safe-area-inset-*), which is 0 on a desktop. */
body > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

dialog {
  margin: auto;
  padding: 20px;
  border-radius: 20px;
  background: light-dark(#fff, #2b3242);
  font-family: Pretendard-SemiBold;
}

dialog::backdrop {
  background: #0008;
}

dialog input {
  display: block;
  width: 220px;
  margin: 16px 0;
  font-size: 20px;
}

dialog button {
  width: 50%;
  height: 44px;
}
