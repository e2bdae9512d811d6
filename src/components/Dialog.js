import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { GAP, SHEET_RADIUS, TARGET } from '../theme.js';
import Card from './Card.js';
import IconButton from './IconButton.js';
import Overlay from './Overlay.js';
import Title from './Title.js';

/**
 * The parent owns `visible`. Escape and Android's back button call `onCancel`, and so does the
 * cross that `hasCross` gives to a dialog with no Cancel button of its own.
 */
export default function Dialog({ visible, title, hasCross, onCancel, children }) {
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
          <View style={styles.frame} onAccessibilityEscape={onCancel}>
            <Card style={styles.sheet}>
              <Title centred style={hasCross && styles.clearOfCross}>
                {title}
              </Title>
              {hasCross && (
                <IconButton icon="close" label="Cancel" onPress={onCancel} style={styles.cross} />
              )}
              {children}
            </Card>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centre: { flexGrow: 1, justifyContent: 'center', padding: 2 * GAP },
  frame: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  sheet: { borderRadius: SHEET_RADIUS, padding: 2 * GAP, gap: 1.5 * GAP },
  clearOfCross: { marginHorizontal: TARGET - GAP },
  cross: { position: 'absolute', top: 8, right: 8 },
});
