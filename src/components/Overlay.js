import { useEffect } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles } from '../theme.js';
import DoubleTapShield, { useShield } from './DoubleTapShield.js';

/** Dims the screen under its children. Escape and Android's back button call `onClose`. */
export default function Overlay({ label, onClose, style, children }) {
  const styles = useStyles();
  const raiseShield = useShield();
  // Closing uncovers the screen under the finger.
  useEffect(() => raiseShield, [raiseShield]);

  return (
    <Modal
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
