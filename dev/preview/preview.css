/* Makes the browser draw inputs and scroll views as a phone does. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

* {
  scrollbar-width: none;
}
