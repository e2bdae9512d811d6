/** Each rating's name and colour, and the way that a card is swiped to give it. */
export const RATING_LOOKS = {
  again: { label: 'Again', tone: 'wrongTile', arrow: 'arrow-back', way: [-1, 0] },
  hard: { label: 'Hard', tone: 'sheet', arrow: 'arrow-down', way: [0, 1] },
  good: { label: 'Good', tone: 'rightTile', arrow: 'arrow-forward', way: [1, 0] },
  easy: { label: 'Easy', tone: 'tile', arrow: 'arrow-up', way: [0, -1] },
};
