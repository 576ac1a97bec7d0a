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

/* Google's map lies under the app's own, which takes every press but those on its links. */
.map-backdrop {
  position: absolute;
  inset: 0;
  isolation: isolate;
  pointer-events: none;
}

.map-backdrop :is(a, button) {
  pointer-events: auto;
}

.map-backdrop[inert] {
  opacity: 0;
}
