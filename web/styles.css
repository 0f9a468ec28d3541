@font-face {
  font-family: Inter-Regular;
  src: url('@fontsource/inter/files/inter-latin-400-normal.woff2');
}
@font-face {
  font-family: Inter-Medium;
  src: url('@fontsource/inter/files/inter-latin-500-normal.woff2');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('@fontsource/inter/files/inter-latin-600-normal.woff2');
}
@font-face {
  font-family: Inter-Bold;
  src: url('@fontsource/inter/files/inter-latin-700-normal.woff2');
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: #f9f9f9;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

* {
  scrollbar-width: thin;
  scrollbar-color: #85898e transparent;
}

/* No specificity, so that a text input can replace the outline with its own frame. */
:where(:focus-visible) {
  outline: 2px solid #3d7be0;
  outline-offset: -2px;
}

/* Separates the outline from a red or black fill. */
:is(button, [role='link'], [role='checkbox']):focus-visible {
  box-shadow: inset 0 0 0 4px #fff;
}

/* Paper's own hover colour does not show on a control that has a fill. */
@media (hover: hover) {
  :is(button:enabled, [role='checkbox'], [role='radio']):hover {
    background-image: linear-gradient(#8080801f, #8080801f);
  }
}

main:focus-visible {
  outline: none;
}

:where(input)::placeholder {
  color: color-mix(in srgb, currentColor 70%, transparent);
}

@media (prefers-color-scheme: dark) {
  body {
    background: #18181b;
  }
}
