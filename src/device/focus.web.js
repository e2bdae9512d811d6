export const moveKeyboardTo = (view) => view.focus({ preventScroll: true });

/** In a browser the screen reader follows the keyboard. */
export const startReadingAt = moveKeyboardTo;
