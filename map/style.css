@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url('@fontsource/inter/files/inter-latin-ext-500-normal.woff2');
  unicode-range: U+0100-02FF;
}

@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url('@fontsource/inter/files/inter-latin-500-normal.woff2');
  unicode-range: U+0000-00FF, U+2000-206F;
}

html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
  touch-action: none;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}
