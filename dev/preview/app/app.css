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
