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
