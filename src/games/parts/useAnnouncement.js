import { useEffect } from 'react';
import { spokenLine, spokenText } from '../../components/markedText.js';
import { announce } from '../../device/screenReader';

/** Has a screen reader say this marked text, and the Owl's line or a cheer, whenever they change. */
export function useAnnouncement(markedText, line) {
  const words = [spokenText(markedText), spokenLine(line)].join(' ').trim();
  useEffect(() => {
    if (words) announce(words);
  }, [words]);
}
