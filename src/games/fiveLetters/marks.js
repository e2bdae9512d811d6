import { colors } from '../../theme.js';

export const MARKS = {
  placed: { meaning: 'right place', icon: 'checkmark', tone: colors.rightTile, ink: colors.text },
  elsewhere: {
    meaning: 'another place',
    icon: 'swap-horizontal',
    tone: colors.gold,
    ink: colors.text,
  },
  absent: { meaning: 'not in the word', icon: 'close', tone: colors.mutedText, ink: colors.onDark },
};

export const describeLetter = ({ letter, mark }) =>
  mark ? `${letter} ${MARKS[mark].meaning}` : letter;

export const describeRow = (row) => row.map(describeLetter).join(', ');
