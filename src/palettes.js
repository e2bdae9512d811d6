// Each role's colour, as [light, dark]. Only the theme reads this: all else names a role.
const ROLES = {
  // Grounds, which carry the inks.
  taskPage: ['#AFC1D0', '#17202F'],
  tabPage: ['#F0F0F0', '#111826'],
  card: ['#FFFDEF', '#243349'],
  sheet: ['#FFF0E4', '#362F2E'],
  field: ['#FFFFFF', '#111826'],
  tile: ['#D1E3F1', '#2E4462'],
  rightTile: ['#AFFFCA', '#1D4A33'],
  wrongTile: ['#FFBCBC', '#63282B'],
  hintTile: ['#FFD966', '#5C4A10'],
  disabled: ['#E0E0E0', '#2B313C'],
  hollow: ['#2D476933', '#00000059'],

  // Inks, for text and icons on a ground.
  text: ['#152039', '#EEF2F8'],
  mutedText: ['#3F4A60', '#BCC7D8'],
  heading: ['#2D4769', '#C5D8F2'],
  ending: ['#88321E', '#FFAB91'],
  accent: ['#BD462A', '#FF9E80'],
  emblem: ['#367088', '#7FC0D8'],
  idle: ['#4A6491', '#A9BCDC'],
  right: ['#3A5525', '#A5E0A0'],
  wrong: ['#88321E', '#FFB4A6'],

  // Fills, which are dark in both themes and carry `onFill`.
  header: ['#4A6491', '#253553'],
  pill: ['#2D4769', '#17202F'],
  menu: ['#2D4769', '#2D4769'],
  feature: ['#367088', '#285A6E'],
  banner: ['#BD462A', '#993A23'],
  rightFill: ['#3A5525', '#41672C'],
  wrongFill: ['#88321E', '#88321E'],
  notice: ['#152039', '#3A4A66'],
  spent: ['#3F4A60', '#0B101A'],
  onFill: ['#FFFFFF', '#F7F9FC'],
  heart: ['#FFBCBC', '#FFBCBC'],

  // Controls, which stand out from every ground and carry `onPrimary`.
  primary: ['#1C3F60', '#9FC0EA'],
  control: ['#2D4769', '#9FC0EA'],
  onPrimary: ['#FFFFFF', '#111826'],

  // Decoration, which carries no text.
  highlight: ['#FFD966', '#FFD966'],
  trim: ['#FFF0E4', '#FFF0E480'],
  paprika: ['#BD462A', '#E2583A'],
  scrim: ['#15203999', '#000000A6'],
};

const paletteAt = (index) =>
  Object.fromEntries(Object.entries(ROLES).map(([role, pair]) => [role, pair[index]]));

export const PALETTES = { light: paletteAt(0), dark: paletteAt(1) };
