/* A phone draws no permanent scroll bars. */
body > div * {
  scrollbar-width: none;
}

@media (min-width: 760px) {
  body {
    --screen-width: 390px;
    --screen-height: min(844px, 100vh - 40px);
    --screen-top: calc((100vh - var(--screen-height)) / 2);
    --screen-left: calc(50vw - 362px);
    --screen-centre: calc(var(--screen-left) + var(--screen-width) / 2);
    background: #e4e5ea;
  }

  /*
   * react-native-web appends an element to the body for each modal. Containment makes each one, like
   * the root, the viewport of its fixed descendants, which keeps sheets and toasts in the frame.
   */
  body > #root,
  body > div:not(:empty) {
    position: fixed;
    inset: var(--screen-top) auto auto var(--screen-left);
    width: var(--screen-width);
    height: var(--screen-height);
    border-radius: 46px;
    contain: strict;
  }

  body > #root {
    box-shadow:
      0 0 0 9px #111216,
      0 0 0 10px #55585f,
      0 24px 60px rgb(16 16 30 / 30%);
  }

  /* The camera cut-out and the home indicator. */
  body::before,
  body::after {
    content: '';
    position: fixed;
    z-index: 1;
    left: var(--screen-centre);
    translate: -50%;
    border-radius: 999px;
    pointer-events: none;
  }

  body::before {
    top: calc(var(--screen-top) + 10px);
    width: 112px;
    height: 30px;
    background: #000;
  }

  body::after {
    bottom: calc(var(--screen-top) + 8px);
    width: 134px;
    height: 5px;
    /* Visible in both themes. A blend mode would triple the cost of compositing without a GPU. */
    background: #85868c;
  }
}
