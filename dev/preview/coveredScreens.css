/*
 * On a phone a covered screen keeps its layout. In a browser the navigator hides it with
 * display: none, so a list measures its rows as 0 high, mounts all of them and loses its offset.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
