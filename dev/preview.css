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

/* react-native-web draws a teal switch thumb, and outlines a whole modal. */
div[style*='background-color: rgb(0, 150, 136)'] {
  background: #ffffff !important;
}

[aria-modal='true'] :focus-visible:not([role]) {
  outline: none;
}

/*
 * A phone keeps the layout of a covered screen. With `display: none`, FlashList
 * would measure its rows as 0 high, and mount all of them.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
