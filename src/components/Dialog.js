import { useEffect } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { GAP, SHEET_RADIUS, TARGET, themedStyles } from '../theme.js';
import Card from './Card.js';
import DoubleTapShield, { useShield } from './DoubleTapShield.js';
import IconButton from './IconButton.js';
import Title from './Title.js';

/**
 * The parent owns `visible`. Escape and Android's back button call `onCancel`, and so does the
 * cross that `hasCross` gives to a dialog with no Cancel button of its own.
 */
export default function Dialog({ visible, title, hasCross, onCancel, children }) {
  const styles = useStyles();
  const raiseShield = useShield();
  // Closing uncovers the screen under the finger.
  useEffect(() => (visible ? raiseShield : undefined), [visible, raiseShield]);

  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onCancel}
    >
      <SafeAreaProvider>
        <SafeAreaView style={styles.scrim}>
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
              <View style={styles.frame} onAccessibilityEscape={onCancel}>
                <Card style={styles.sheet}>
                  <Title centred style={hasCross && styles.clearOfCross}>
                    {title}
                  </Title>
                  {hasCross && (
                    <IconButton
                      icon="close"
                      label="Cancel"
                      onPress={onCancel}
                      style={styles.cross}
                    />
                  )}
                  {children}
                </Card>
              </View>
            </ScrollView>
          </KeyboardAvoidingView>
          <DoubleTapShield />
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  centre: { flexGrow: 1, justifyContent: 'center', padding: 2 * GAP },
  frame: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  sheet: { borderRadius: SHEET_RADIUS, padding: 2 * GAP, gap: 1.5 * GAP },
  clearOfCross: { marginHorizontal: TARGET - GAP },
  cross: { position: 'absolute', top: 8, right: 8 },
}));
