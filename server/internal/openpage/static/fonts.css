/* Within a family and style, the browser fetches only the subsets that the text uses. */
@font-face {
  font-family: Newsreader;
  font-weight: 400;
  font-style: normal;
  font-display: swap;
  src: url(fonts/newsreader-latin-ext-400-normal.woff2);
  unicode-range: U+100-2DD, U+1E00-1EFF;
}
@font-face {
  font-family: Newsreader;
  font-weight: 400;
  font-style: normal;
  font-display: swap;
  src: url(fonts/newsreader-latin-400-normal.woff2);
  unicode-range: U+0-FF, U+131, U+152-153, U+2BC, U+300-329, U+2000-2215;
}
@font-face {
  font-family: Newsreader;
  font-weight: 400;
  font-style: italic;
  font-display: swap;
  src: url(fonts/newsreader-latin-ext-400-italic.woff2);
  unicode-range: U+100-2DD, U+1E00-1EFF;
}
@font-face {
  font-family: Newsreader;
  font-weight: 400;
  font-style: italic;
  font-display: swap;
  src: url(fonts/newsreader-latin-400-italic.woff2);
  unicode-range: U+0-FF, U+131, U+152-153, U+2BC, U+300-329, U+2000-2215;
}
@font-face {
  font-family: Newsreader;
  font-weight: 600;
  font-style: normal;
  font-display: swap;
  src: url(fonts/newsreader-latin-ext-600-normal.woff2);
  unicode-range: U+100-2DD, U+1E00-1EFF;
}
@font-face {
  font-family: Newsreader;
  font-weight: 600;
  font-style: normal;
  font-display: swap;
  src: url(fonts/newsreader-latin-600-normal.woff2);
  unicode-range: U+0-FF, U+131, U+152-153, U+2BC, U+300-329, U+2000-2215;
}
@font-face {
  font-family: Figtree;
  font-weight: 400;
  font-style: normal;
  font-display: swap;
  src: url(fonts/figtree-latin-ext-400-normal.woff2);
  unicode-range: U+100-2DD, U+1E00-1EFF;
}
@font-face {
  font-family: Figtree;
  font-weight: 400;
  font-style: normal;
  font-display: swap;
  src: url(fonts/figtree-latin-400-normal.woff2);
  unicode-range: U+0-FF, U+131, U+152-153, U+2BC, U+300-329, U+2000-2215;
}
@font-face {
  font-family: Figtree;
  font-weight: 600;
  font-style: normal;
  font-display: swap;
  src: url(fonts/figtree-latin-ext-600-normal.woff2);
  unicode-range: U+100-2DD, U+1E00-1EFF;
}
@font-face {
  font-family: Figtree;
  font-weight: 600;
  font-style: normal;
  font-display: swap;
  src: url(fonts/figtree-latin-600-normal.woff2);
  unicode-range: U+0-FF, U+131, U+152-153, U+2BC, U+300-329, U+2000-2215;
}
