import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { applyAppearance } from '../device/appearance';
import { PALETTES } from '../palettes.js';
import { SchemeContext } from '../theme.js';
import { useSettings } from './useSettings.js';

/** Puts a theme in force. `appearance` is light, dark, or system to follow the device. */
export function Themed({ appearance, children }) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance in PALETTES ? appearance : system;
  useEffect(() => applyAppearance(appearance, PALETTES[scheme].header), [appearance, scheme]);
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

export default function ThemeProvider({ children }) {
  const [{ appearance }] = useSettings();
  return <Themed appearance={appearance}>{children}</Themed>;
}
