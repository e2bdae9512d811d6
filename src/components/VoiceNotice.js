import { StyleSheet } from 'react-native';
import { voiceSettings } from '../device/speech.js';
import { useSpeech } from '../state/SpeechProvider.js';
import AppText from './AppText.js';
import Card from './Card.js';
import TextLink from './TextLink.js';

/** Says why the speaker buttons of a screen are disabled or silent, when they are. */
export default function VoiceNotice() {
  if (!useSpeech().isVoiceMissing) return null;
  return (
    <Card tone="sheet" style={styles.notice}>
      <AppText variant="strong">Hungarian voice not installed</AppText>
      <AppText variant="small">{voiceSettings.path}</AppText>
      {voiceSettings.open && (
        <TextLink role="link" label="Open system settings" onPress={voiceSettings.open} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 2 },
});
