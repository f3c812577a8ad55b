html {
  color-scheme: light dark;
  background: light-dark(#f3f5f8, #0c121b);
  -webkit-font-smoothing: antialiased;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior-y: none;
}

#root {
  display: flex;
}

/* Two tones show on any colour, and inside the edge no card can clip them. */
:focus-visible:not(input, textarea) {
  outline: 2px solid CanvasText;
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px Canvas;
}

#root main:focus-visible {
  outline: none;
  box-shadow: none;
}

/*
 * The navigator gives a covered screen `display: none`, under which a virtualised list measures every
 * row as empty and draws them all. It leaves an inactive tab open to the keyboard. This mends both.
 */
[aria-hidden='true']:has(main) {
  display: flex !important;
  visibility: hidden;
}
