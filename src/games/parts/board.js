import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** For text on a board, whose cells cannot grow as far as text can. */
export const ON_BOARD = { maxFontSizeMultiplier: 1.3, selectable: false };

/** The height left for a board once the system's bars and `taken` are set aside. */
export function useSpareHeight(taken) {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom - taken;
}

export const clamp = (value, least, most) => Math.max(least, Math.min(most, value));
