@font-face {
  font-family: FontAwesome6Free-Solid;
  src: url('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll bars take no space, and dragging selects no text. */
* {
  scrollbar-width: none;
}

body {
  user-select: none;
}

/* On a phone, Korean wraps between words. */
:lang(ko) {
  word-break: keep-all;
}

.tile-map {
  position: absolute;
  inset: 0;
  padding: 10px 14px;
  background: #dfe8dc;
  color: #4b5549;
  font: 12px Poppins-Medium;
}

.tile-map svg {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  fill: none;
  stroke: #08820e;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.tile-map svg * {
  vector-effect: non-scaling-stroke;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}
