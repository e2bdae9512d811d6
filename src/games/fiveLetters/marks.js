export const MARKS = {
  placed: { meaning: 'right place', icon: 'checkmark', tone: 'rightTile', ink: 'text' },
  elsewhere: {
    meaning: 'another place',
    icon: 'swap-horizontal',
    tone: 'hintTile',
    ink: 'text',
  },
  spare: { meaning: 'no more of it', icon: 'remove', tone: 'spent', ink: 'onFill' },
  absent: { meaning: 'not in the word', icon: 'close', tone: 'spent', ink: 'onFill' },
};

export const describeLetter = ({ letter, mark }) =>
  mark ? `${letter} ${MARKS[mark].meaning}` : letter;

export const describeRow = (row) => row.map(describeLetter).join(', ');
