@font-face {
  font-family: PretendardStd-Regular;
  src: url('pretendard-std/dist/web/static/woff2/PretendardStd-Regular.woff2');
}

@font-face {
  font-family: PretendardStd-Medium;
  src: url('pretendard-std/dist/web/static/woff2/PretendardStd-Medium.woff2');
}

@font-face {
  font-family: PretendardStd-SemiBold;
  src: url('pretendard-std/dist/web/static/woff2/PretendardStd-SemiBold.woff2');
}

@font-face {
  font-family: PretendardStd-Bold;
  src: url('pretendard-std/dist/web/static/woff2/PretendardStd-Bold.woff2');
}

:root {
  color-scheme: light dark;
  --page-background: light-dark(#dfe1e8, #0b0c0f);
  --page-surface: light-dark(#fff, #20232b);
  --page-text: light-dark(#15171c, #f3f4f7);
  --page-muted: light-dark(#565b69, #a9afbd);
  --page-border: light-dark(#c9ccd6, #454a58);
  --page-accent: light-dark(#12356f, #b5cfff);
  --page-accent-tint: light-dark(#e9f0fc, #1b2942);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  font-family: PretendardStd-Regular, sans-serif;
  -webkit-font-smoothing: antialiased;
}

button.page-button {
  padding: 8px 12px;
  border-radius: 10px;
  background: var(--page-accent-tint);
  color: var(--page-accent);
  font-family: PretendardStd-SemiBold, sans-serif;
}

button.page-button:active {
  opacity: 0.6;
}
