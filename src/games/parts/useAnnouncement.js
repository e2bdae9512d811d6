import { useEffect } from 'react';
import { spokenText } from '../../components/markedText.js';
import { announce } from '../../device/screenReader';

/** Has a screen reader say this marked text whenever it changes. */
export function useAnnouncement(markedText) {
  useEffect(() => {
    if (markedText) announce(spokenText(markedText));
  }, [markedText]);
}
