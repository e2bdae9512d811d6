import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, GAP, SHEET_RADIUS } from '../theme.js';
import AppText from './AppText.js';
import Card from './Card.js';

/** The parent owns `visible`. Escape and Android's back button call `onCancel`. */
export default function Dialog({ visible, title, onCancel, children }) {
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <SafeAreaView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
            <View style={styles.frame} onAccessibilityEscape={onCancel}>
              <Card style={styles.sheet}>
                <AppText
                  role="heading"
                  aria-level={2}
                  variant="heading"
                  color={colors.navy}
                  centred
                >
                  {title}
                </AppText>
                {children}
              </Card>
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </SafeAreaView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  centre: { flexGrow: 1, justifyContent: 'center', padding: 2 * GAP },
  frame: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  sheet: { borderRadius: SHEET_RADIUS, padding: 2 * GAP, gap: 1.5 * GAP },
});
