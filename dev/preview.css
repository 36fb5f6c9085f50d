/* Makes the browser preview behave like a phone. */
#root {
  max-width: 480px;
  margin: 0 auto;
}

body {
  word-break: keep-all;
}

* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}
