@font-face {
  font-family: Inter-Regular;
  src: url('../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../src/assets/fonts/Inter-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #0f172a;
  color-scheme: dark;
}

#root {
  display: flex;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

:focus-visible {
  outline: 2px solid #60a5fa;
  outline-offset: 1px;
}

/* Inputs draw their own focus border, and containers need none. */
input:focus-visible,
textarea:focus-visible,
[tabindex='-1']:focus-visible {
  outline: none;
}
