import { useEffect } from 'react';

/** Takes letters from a keyboard, wherever the focus is. Enter on a button stays that button's. */
export default function Typing({ onMove }) {
  useEffect(() => {
    function press(event) {
      const { key, target, ctrlKey, altKey, metaKey } = event;
      const button = target.closest('button');
      // Windows reports AltGr, which types accents, as Ctrl with Alt.
      if (metaKey || (ctrlKey && !altKey)) return;
      if (key === 'Backspace') onMove({ type: 'erase' });
      else if (key === 'Enter' && !button) {
        // The last guess gives Finish the focus, and the same stroke would press it.
        event.preventDefault();
        onMove({ type: 'enter' });
      } else if (/^\p{L}$/u.test(key)) {
        button?.blur();
        onMove({ type: 'type', letter: key });
      }
    }
    document.addEventListener('keydown', press);
    return () => document.removeEventListener('keydown', press);
  }, [onMove]);
  return null;
}
