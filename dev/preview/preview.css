/* Makes the browser follow the phone's rules. Phones ignore this file. */

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/* On a phone, `left` and `right` text alignment mean start and end. */
[style*='text-align: left'] {
  text-align: start !important;
}
[style*='text-align: right'] {
  text-align: end !important;
}

/* Android's picker has no border or background. */
select {
  border: none;
  background: none;
}
option {
  color: initial;
}
