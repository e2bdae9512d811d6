import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from '../theme.js';

export const ShieldContext = createContext(() => {});

/** Gives a function that puts a shield over the whole screen, for when it changes under a finger. */
export const useShield = () => useContext(ShieldContext);

/**
 * Takes the second half of a double tap, for controls that appear where the first half landed.
 * It covers its parent for a moment, or for as long as it `isHeld`.
 */
export default function DoubleTapShield({ isHeld }) {
  const [isFresh, setIsFresh] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsFresh(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isFresh && !isHeld) return null;
  return <View collapsable={false} style={styles.shield} />;
}

const styles = StyleSheet.create({
  // A browser would take a second click on it for a wish to select the page's text.
  shield: { position: 'absolute', inset: 0, userSelect: 'none' },
});
