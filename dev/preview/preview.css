/* Makes the browser draw inputs and scroll views as a phone does. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

/* Typing while a sheet slides in would otherwise scroll its container. */
[role='dialog'] div[style*='overflow'] {
  overflow: clip !important;
}

* {
  scrollbar-width: none;
}
