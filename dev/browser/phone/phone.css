@import '../fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Stands in for the native launch screen while the app's modules load. */
#root:empty {
  align-items: center;
  justify-content: center;
  color: #c7d2fe;
  background: #1e1b4b;
  font:
    15px Inter-Regular,
    sans-serif;
}

#root:empty::before {
  content: 'Starting Tabaway…';
}

/* A phone has overlay scroll bars, and draws no focus ring around a text field. */
* {
  scrollbar-width: none;
  -webkit-font-smoothing: antialiased;
}

input,
textarea {
  outline: none;
}

/* A phone's keyboard types capitals into these fields. */
input[autocapitalize='characters'] {
  text-transform: uppercase;
}

/* Simulates a notch and a home bar: the safe area is measured on an element padded with env(). */
body > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

/*
 * A covered screen keeps its layout on a phone. With the web stack's `display: none`, a FlashList
 * measures its rows as zero high and renders all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
