@font-face {
  font-family: 'Figtree-Bold';
  src: url('../../assets/fonts/Figtree-Bold.ttf');
}
@font-face {
  font-family: 'Figtree-Regular';
  src: url('../../assets/fonts/Figtree-Regular.ttf');
}
@font-face {
  font-family: 'Figtree-SemiBold';
  src: url('../../assets/fonts/Figtree-SemiBold.ttf');
}
@font-face {
  font-family: 'Newsreader-Italic';
  src: url('../../assets/fonts/Newsreader-Italic.ttf');
}
@font-face {
  font-family: 'Newsreader-Medium';
  src: url('../../assets/fonts/Newsreader-Medium.ttf');
}
@font-face {
  font-family: 'Newsreader-Regular';
  src: url('../../assets/fonts/Newsreader-Regular.ttf');
}
@font-face {
  font-family: 'Newsreader-SemiBold';
  src: url('../../assets/fonts/Newsreader-SemiBold.ttf');
}
@font-face {
  font-family: 'Newsreader-SemiBoldItalic';
  src: url('../../assets/fonts/Newsreader-SemiBoldItalic.ttf');
}
@font-face {
  font-family: 'Ionicons';
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

:root {
  color-scheme: light dark;
}

body {
  display: grid;
  place-items: center;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: light-dark(#dedad1, #070a12);
  -webkit-font-smoothing: antialiased;
}

/* A text field draws its own focus border, as it does on a phone. */
input:focus,
textarea:focus {
  outline: none;
}

/* A browser scrolls an `overflow: hidden` container to a focused field, which displaces a sheet. */
[role='dialog'][aria-modal='true'] > div {
  overflow: clip !important;
}

#root {
  display: flex;
  width: 100vw;
  height: 100dvh;
  overflow: clip;
}

/* A wide window shows the app in a phone-sized column. */
@media (min-width: 600px) {
  #root {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 30px;
    box-shadow: 0 18px 60px rgb(15 20 32 / 28%);
  }
}
