// The app's own colours, and the few brighter ones that only a drawing needs.
export const INK = '#152039';
export const NAVY = '#2D4769';
export const TEAL = '#367088';
export const DARK_TEAL = '#28566B';
export const PALE_TEAL = '#6FA3B7';
export const CREAM = '#FFFDEF';
export const SAND = '#F6E2C0';
export const RUST = '#BD462A';
export const DARK_RUST = '#88321E';
export const RED = '#E03C2D';
export const PINK = '#F58C8C';
export const GOLD = '#FFC93C';
export const DARK_GOLD = '#E29A16';
export const GREEN = '#3F8F4A';
export const DARK_GREEN = '#2C6B39';
