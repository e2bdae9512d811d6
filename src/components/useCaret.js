import { useRef, useState } from 'react';

/** Types into a text input at its caret, as a keyboard would. Spread `inputProps` on the input. */
export function useCaret(value, onChangeText) {
  const input = useRef(null);
  const lastSeen = useRef(null);
  const [placed, setPlaced] = useState();

  function insert(text) {
    // A browser reports no selection changes while typing, but its input knows.
    const { selectionStart, selectionEnd } = input.current ?? {};
    const start = selectionStart ?? lastSeen.current?.start ?? value.length;
    const end = selectionEnd ?? lastSeen.current?.end ?? value.length;
    const caret = { start: start + text.length, end: start + text.length };
    onChangeText(value.slice(0, start) + text + value.slice(end));
    lastSeen.current = caret;
    setPlaced(caret);
    input.current?.focus();
  }

  const inputProps = {
    ref: input,
    value,
    selection: placed,
    onChangeText(text) {
      setPlaced(undefined);
      onChangeText(text);
    },
    onSelectionChange({ nativeEvent }) {
      lastSeen.current = nativeEvent.selection;
      setPlaced(undefined);
    },
  };

  return { insert, inputProps };
}
