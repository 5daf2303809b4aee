:root {
  color-scheme: light dark;
  --background: light-dark(#f3f4f6, #0b0d10);
  --surface: light-dark(#ffffff, #16191e);
  --fill: light-dark(#e9ebef, #242932);
  --separator: light-dark(#dadde3, #2b313b);
  --text: light-dark(#12151a, #f1f3f6);
  --muted: light-dark(#565e6c, #9fa8b6);
  --accent: light-dark(#1d55d0, #7faaff);
  --critical: light-dark(#bc2222, #ff8580);
  --font-family: -apple-system, BlinkMacSystemFont, Inter, Roboto, 'Segoe UI', sans-serif;
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: var(--background);
  color: var(--text);
  font: 13px/18px var(--font-family);
}
