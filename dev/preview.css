/* A phone draws no focus ring around a text input; the app shows focus with the border color. */
input:focus,
textarea:focus {
  outline: none;
}

/* Unlike a phone, a browser scrolls a clipped view to reveal a control in a sheet that is opening. */
[role='dialog'] [style*='overflow: hidden'] {
  overflow: clip !important;
}

/* Tailwind's reset overrides placeholderTextColor, and react-native-web ignores selectionColor. */
#root ::placeholder,
#root :placeholder-shown {
  color: var(--color-textMuted);
}

#root ::selection {
  background: var(--color-selection);
}

/* Chromium would treat a long drag to the right on a slider as a swipe to the previous page. */
[role='slider'] {
  touch-action: none;
}
