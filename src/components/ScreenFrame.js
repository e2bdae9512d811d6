import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNotify } from '../state/NoticeProvider.js';
import DoubleTapShield, { ShieldContext } from './DoubleTapShield.js';
import { useKeyboardPlace } from './keyboard';

/** Sees a screen of the stack in and out: a double tap opens one screen, and the keyboard follows. */
export default function ScreenFrame({ navigation, children }) {
  const isFocused = useIsFocused();
  const keyboardPlace = useKeyboardPlace(isFocused);
  // No tap opened the first screen, so it starts with no shield.
  const [shields, raiseShield] = useReducer((count) => count + 1, Number(navigation.canGoBack()));

  const notify = useNotify();

  // A notice belongs to the screen before, and would shift this one's buttons as it went.
  useEffect(() => notify((notice) => (notice?.isError ? notice : null)), [notify]);

  // Fresh again on coming back.
  useEffect(() => (isFocused ? undefined : raiseShield), [isFocused]);

  return (
    <View style={styles.frame} {...keyboardPlace}>
      <ShieldContext value={raiseShield}>{children}</ShieldContext>
      {(shields > 0 || !isFocused) && <DoubleTapShield key={shields} isHeld={!isFocused} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
