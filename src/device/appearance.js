import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance } from 'react-native';

/** Keeps the splash up until a theme is chosen, since the window beneath it may be light. */
export const holdSplash = () => preventAutoHideAsync();

/** The choice of theme, as far as it is known before the preferences are read. */
export const earlyAppearance = () => 'system';

/** Gives the choice to what the system draws: the keyboard, the share sheet and the bars. */
export function applyAppearance(appearance) {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  hide();
}
