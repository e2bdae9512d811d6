import { colors } from '../../theme.js';

/** Each rating's name and colour, and the way that a card is swiped to give it. */
export const RATING_LOOKS = {
  again: { label: 'Again', color: colors.wrongTile, arrow: 'arrow-back', way: [-1, 0] },
  hard: { label: 'Hard', color: colors.sheet, arrow: 'arrow-down', way: [0, 1] },
  good: { label: 'Good', color: colors.rightTile, arrow: 'arrow-forward', way: [1, 0] },
  easy: { label: 'Easy', color: colors.tile, arrow: 'arrow-up', way: [0, -1] },
};
