import { useSpeech } from '../state/SpeechProvider.js';
import { TARGET, themedStyles } from '../theme.js';
import { IN_HUNGARIAN } from './Hungarian.js';
import IconButton from './IconButton.js';

/**
 * Says Hungarian text aloud. Without a Hungarian voice it stays in sight, disabled. Unless the text
 * `isBundled` with the app, the learner is asked before it goes to an online voice. A `label` keeps
 * the text from a screen reader.
 */
export default function ListenButton({ text, isBundled, label, style }) {
  const styles = useStyles();
  const { canSpeak, speak } = useSpeech();
  return (
    <IconButton
      {...(!label && IN_HUNGARIAN)}
      icon={canSpeak ? 'volume-high' : 'volume-mute'}
      label={label ?? `Audio: ${text}`}
      color={canSpeak ? 'onPrimary' : 'mutedText'}
      disabled={!canSpeak}
      onPress={() => speak(text, { isBundled })}
      style={[styles.speaker, !canSpeak && styles.disabled, style]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  speaker: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    backgroundColor: colors.control,
  },
  disabled: { backgroundColor: colors.disabled },
}));
