import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fittedFontSize } from '../../components/layout.js';

/** For text on a board, whose cells cannot grow as far as text can. */
export const ON_BOARD = { maxFontSizeMultiplier: 1.3, selectable: false };

/** How a right and a wrong answer look, wherever a game marks one. */
export const VERDICT_LOOKS = {
  right: { tone: 'rightTile', icon: 'checkmark-circle', ink: 'right' },
  wrong: { tone: 'wrongTile', icon: 'close-circle', ink: 'wrong' },
};

/** The size at which such text fits a width, once the system has enlarged it. */
export function useBoardFontSize(text, width, largest) {
  const scale = Math.min(useWindowDimensions().fontScale, ON_BOARD.maxFontSizeMultiplier);
  return fittedFontSize(text, width, largest, scale);
}

/** The height left for a board once the system's bars and `taken` are set aside. */
export function useSpareHeight(taken) {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom - taken;
}

export const clamp = (value, least, most) => Math.max(least, Math.min(most, value));
