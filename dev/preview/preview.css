/*
 * On Linux, the font stacks of react-native-web and Paper both resolve to the family "Roboto".
 * These rules draw it with Inter, whose metrics are close to those of the iOS system font.
 */
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: local('Inter-Regular');
}
@font-face {
  font-family: Roboto;
  font-weight: 400;
  font-style: italic;
  src: local('Inter-Italic');
}
@font-face {
  font-family: Roboto;
  font-weight: 500;
  src: local('Inter-Medium');
}
@font-face {
  font-family: Roboto;
  font-weight: 600;
  src: local('Inter-SemiBold');
}
@font-face {
  font-family: Roboto;
  font-weight: 700 900;
  src: local('Inter-Bold');
}

body {
  font-family: -apple-system, Roboto, sans-serif;
  -webkit-font-smoothing: antialiased;
}

/* React Navigation's stack starts with `system-ui`, which is a much wider font on Linux. */
[style*='system-ui'] {
  font-family: -apple-system, Roboto, sans-serif !important;
}

/* A device draws no permanent scroll bar, and no outline around a focused field. */
* {
  scrollbar-width: none;
}
input:focus,
textarea:focus,
[tabindex='-1']:focus {
  outline: none;
}

/*
 * On a device a covered screen keeps its layout. In a browser react-native-screens removes it, and
 * a virtualized list whose rows have no height then renders all of them.
 */
div[style*='display: none'] {
  display: flex !important;
}
div[style*='display: none'],
div[style*='display: none'] [style*='visibility: visible'] {
  visibility: hidden !important;
}
