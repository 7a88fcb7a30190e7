/*
 * A phone keeps the layout of a screen that another one covers. In a browser the stack sets
 * display: none, so a list would measure its rows as 0 high and mount all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
