export const colors = {
  taskPage: '#AFC1D0',
  tabPage: '#F0F0F0',
  header: '#4A6491',
  card: '#FFFDEF',
  sheet: '#FFF0E4',
  navy: '#2D4769',
  primary: '#1C3F60',
  rust: '#BD462A',
  teal: '#367088',
  gold: '#FFD966',
  tile: '#D1E3F1',
  rightTile: '#AFFFCA',
  wrongTile: '#FFBCBC',
  disabled: '#E0E0E0',
  text: '#152039',
  mutedText: '#3F4A60',
  onDark: '#FFFFFF',
  ending: '#88321E',
  wrong: '#88321E',
  right: '#3A5525',
  scrim: 'rgba(21, 32, 57, 0.6)',
};

export const GAP = 10;
export const RADIUS = 10;
export const SHEET_RADIUS = 20;
export const TARGET = 44;
export const COLUMN_WIDTH = 640;

export const shadow = { boxShadow: '0 2px 3px rgba(0, 0, 0, 0.25)' };

export const field = {
  minHeight: 50,
  padding: GAP,
  borderWidth: 2,
  borderRadius: RADIUS,
  borderColor: colors.navy,
  backgroundColor: colors.onDark,
};

export const typography = {
  prompt: { fontSize: 30, fontWeight: 'bold' },
  heading: { fontSize: 18, fontWeight: 'bold' },
  strong: { fontSize: 16, fontWeight: 'bold' },
  body: { fontSize: 16 },
  small: { fontSize: 14 },
  label: { fontSize: 12, fontWeight: 'bold', textTransform: 'uppercase' },
};
