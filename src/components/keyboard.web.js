import { useEffect, useRef } from 'react';
import { moveKeyboardTo } from '../device/focus';

// The keys that a browser gives its own controls, and that React Native for Web leaves out.
const PRESSED_BY = { link: 'Enter', tab: ' ', radio: ' ' };
const ARROWS = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** Props for a control: its role's key presses it, and arrows go round a group of tabs or radios. */
export const CONTROL_KEYS = {
  onKeyDown(event) {
    const { key, currentTarget: control } = event;
    const role = control.getAttribute('role');
    if (key === PRESSED_BY[role]) {
      event.preventDefault();
      if (!event.repeat) control.click();
    } else if (key in ARROWS && (role === 'tab' || role === 'radio')) {
      event.preventDefault();
      const group = [...control.parentElement.children];
      group.at((group.indexOf(control) + ARROWS[key]) % group.length).focus();
    }
  },
};

const isShown = (element) =>
  element?.isConnected && element !== document.body && !element.closest('[aria-hidden="true"]');

/** If what had the focus has gone, gives it to the `preferred` view, or else to the screen's title. */
export function placeKeyboard(preferred) {
  const first = [document.activeElement, preferred, ...document.querySelectorAll('h1')].find(
    isShown,
  );
  if (first) moveKeyboardTo(first);
}

/** Props for a screen's frame. As the screen comes to the front, the keyboard goes on where it left off. */
export function useKeyboardPlace(isInFront) {
  const left = useRef(null);

  useEffect(() => {
    if (!isInFront) return;
    const frame = requestAnimationFrame(() => placeKeyboard(left.current));
    return () => cancelAnimationFrame(frame);
  }, [isInFront]);

  return { onFocus: ({ target }) => (left.current = target) };
}
