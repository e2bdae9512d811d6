import { useEffect, useState } from 'react';
import { Modal, Platform } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles } from '../theme.js';
import DoubleTapShield, { useShield } from './DoubleTapShield.js';

// iOS drops a modal that is presented while another is being dismissed, and tells nobody.
const DISMISSAL_MS = 100;
let overlaysUp = 0;

/** Whether an overlay may show yet. One that may be taking another's place lets that go first. */
function useTurn() {
  const [isWaiting, setIsWaiting] = useState(() => Platform.OS === 'ios' && overlaysUp > 0);
  useEffect(() => {
    overlaysUp++;
    return () => void overlaysUp--;
  }, []);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setIsWaiting(false), DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);
  return !isWaiting;
}

/** Dims the screen under its children. Escape and Android's back button call `onClose`. */
export default function Overlay({ label, onClose, style, children }) {
  const styles = useStyles();
  const mayShow = useTurn();
  const raiseShield = useShield();
  // Closing uncovers the screen under the finger.
  useEffect(() => raiseShield, [raiseShield]);

  return (
    <Modal
      visible={mayShow}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <SafeAreaView style={[styles.scrim, style]}>
          {children}
          <DoubleTapShield />
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
