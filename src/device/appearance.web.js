const page = document.documentElement;

export const holdSplash = () => {};

/** public/index.html reads the choice before the first paint. */
export const earlyAppearance = () => page.dataset.appearance ?? 'system';

/** Gives the choice to what the browser draws: the ground, the scroll bars and its own bar. */
export function applyAppearance(appearance, barColor) {
  page.dataset.appearance = appearance;
  document.querySelector('meta[name="theme-color"]').content = barColor;
}
