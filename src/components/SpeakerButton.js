import { StyleSheet } from 'react-native';
import { useSpeech } from '../state/SpeechProvider.js';
import { colors, TARGET } from '../theme.js';
import { IN_HUNGARIAN } from './Hungarian.js';
import IconButton from './IconButton.js';

/** Says Hungarian text aloud. Without a Hungarian voice it stays in sight, disabled. */
export default function SpeakerButton({ text, style }) {
  const { canSpeak, speak } = useSpeech();
  return (
    <IconButton
      {...IN_HUNGARIAN}
      icon={canSpeak ? 'volume-high' : 'volume-mute'}
      label={`Audio: ${text}`}
      color={canSpeak ? colors.onDark : colors.mutedText}
      disabled={!canSpeak}
      onPress={() => speak(text)}
      style={[styles.speaker, !canSpeak && styles.disabled, style]}
    />
  );
}

const styles = StyleSheet.create({
  speaker: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    backgroundColor: colors.navy,
  },
  disabled: { backgroundColor: colors.disabled },
});
