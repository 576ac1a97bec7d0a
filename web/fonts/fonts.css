/* A browser fetches a whole font only for a name in another script. */
@font-face {
  font-family: NotoSans-Regular;
  src: url('../../src/assets/fonts/NotoSans-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: NotoSans-Medium;
  src: url('../../src/assets/fonts/NotoSans-Medium.ttf');
  font-display: swap;
}

@font-face {
  font-family: NotoSans-Bold;
  src: url('../../src/assets/fonts/NotoSans-Bold.ttf');
  font-display: swap;
}

/*
 * The same fonts, cut down to Latin letters, punctuation and the peso sign:
 * pyftsubset FONT.ttf --unicodes=RANGE --layout-features+=tnum --name-IDs='*' --flavor=woff2
 */
@font-face {
  font-family: NotoSans-Regular;
  src: url('./NotoSans-Regular.woff2');
  font-display: swap;
  unicode-range:
    U+20-7E, U+A0-17F, U+2DA, U+2010-2033, U+2039-203A, U+20B1, U+2212;
}

@font-face {
  font-family: NotoSans-Medium;
  src: url('./NotoSans-Medium.woff2');
  font-display: swap;
  unicode-range:
    U+20-7E, U+A0-17F, U+2DA, U+2010-2033, U+2039-203A, U+20B1, U+2212;
}

@font-face {
  font-family: NotoSans-Bold;
  src: url('./NotoSans-Bold.woff2');
  font-display: swap;
  unicode-range:
    U+20-7E, U+A0-17F, U+2DA, U+2010-2033, U+2039-203A, U+20B1, U+2212;
}
