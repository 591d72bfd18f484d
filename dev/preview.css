@font-face {
  font-family: Inter-Regular;
  src: url('../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: JetBrainsMono-Regular;
  src: url('../src/assets/fonts/JetBrainsMono-Regular.ttf');
}

@font-face {
  font-family: JetBrainsMono-SemiBold;
  src: url('../src/assets/fonts/JetBrainsMono-SemiBold.ttf');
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
  -webkit-font-smoothing: antialiased;
}
