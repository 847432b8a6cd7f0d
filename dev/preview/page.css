@font-face {
  font-family: Inter-Regular;
  font-weight: 100 900;
  src: url('../../app/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  font-weight: 100 900;
  src: url('../../app/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  font-weight: 100 900;
  src: url('../../app/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  font-weight: 100 900;
  src: url('../../app/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

html {
  color-scheme: light dark;
  font-family: Inter-Regular, sans-serif;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone has neither scroll bars that take up width nor focus rings on text fields. */
* {
  scrollbar-width: none;
}

input[dir],
textarea[dir] {
  outline: none;
}

/* On a phone a multiline field grows with its text. */
textarea[dir] {
  field-sizing: content;
}

/* On a phone a covered screen keeps its layout. Without layout, a list measures its rows as 0 and mounts them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

body[data-safe-area='ios'] {
  --inset-top: 59px;
  --inset-bottom: 34px;
  --cutout-width: 120px;
  --cutout-height: 34px;
}

body[data-safe-area='android'] {
  --inset-top: 36px;
  --inset-bottom: 24px;
  --cutout-width: 18px;
  --cutout-height: 18px;
}

body[data-safe-area]:not([data-safe-area='none']) {
  /* A page cannot set env() values, so the padding that reads them is overridden. */
  > [style*='safe-area-inset-top'] {
    padding-top: var(--inset-top) !important;
    padding-bottom: var(--inset-bottom) !important;
  }

  &::before,
  &::after {
    content: '';
    position: fixed;
    left: 50%;
    z-index: 10000;
    translate: -50%;
    border-radius: 20px;
    pointer-events: none;
  }

  &::before {
    top: calc((var(--inset-top) - var(--cutout-height)) / 2);
    width: var(--cutout-width);
    height: var(--cutout-height);
    background: #000;
  }

  &::after {
    bottom: 8px;
    width: 134px;
    height: 5px;
    background: light-dark(#000, #fff);
  }
}
