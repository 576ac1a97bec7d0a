@font-face {
  font-family: NotoSans-Regular;
  src: url('../src/assets/fonts/NotoSans-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: NotoSans-Medium;
  src: url('../src/assets/fonts/NotoSans-Medium.ttf');
  font-display: swap;
}

@font-face {
  font-family: NotoSans-Bold;
  src: url('../src/assets/fonts/NotoSans-Bold.ttf');
  font-display: swap;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* Each screen scrolls by itself, as on a phone. */
body {
  overflow: hidden;
}

#root {
  display: flex;
}

#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: #000;
}

#splash img {
  width: 96px;
}
