import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

// A browser tells of its keyboard only by the height that is left.
const HEIGHT_OVER_KEYBOARD = 480;

export function useIsKeyboardUp() {
  const [isShown, setIsShown] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setIsShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return useWindowDimensions().height < HEIGHT_OVER_KEYBOARD || isShown;
}
