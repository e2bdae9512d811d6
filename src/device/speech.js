import * as Speech from 'expo-speech';
import { Linking, Platform } from 'react-native';

const ANSWER_WAIT = 1500;

// Voices are tagged hu, hu-HU, hu_HU or hun-HUN.
const isHungarian = (voice) => /^hun?([-_]|$)/i.test(voice.language);
const needsNetwork = (voice) => voice.localService === false || /network/.test(voice.identifier);

/** A Hungarian voice as `{ id, isOnline }`, or null. The system may refuse or never answer. */
export async function findHungarianVoice() {
  let timer;
  const voices = await Promise.race([
    Speech.getAvailableVoicesAsync().catch(() => []),
    new Promise((resolve) => (timer = setTimeout(resolve, ANSWER_WAIT, []))),
  ]);
  clearTimeout(timer);
  const hungarian = voices
    .filter(isHungarian)
    .map((voice) => ({ id: voice.identifier, isOnline: needsNetwork(voice) }));
  return hungarian.find((voice) => !voice.isOnline) ?? hungarian[0] ?? null;
}

let latest = null;

export function stopSpeaking() {
  const cut = latest;
  latest = null;
  cut?.onCut();
  return Speech.stop();
}

/** `onEnd` learns whether the voice could speak. If the text is cut short, `onCut` is called instead. */
export async function speakHungarian(text, { voice, rate, onEnd, onCut }) {
  // Utterances queue, and a learner wants the last one tapped.
  const silence = stopSpeaking();
  const utterance = (latest = { onCut });
  function end(hasSpoken) {
    // A browser reports being cut short as an error too.
    if (utterance !== latest) return;
    latest = null;
    onEnd(hasSpoken);
  }
  await silence;
  if (utterance !== latest) return;
  Speech.speak(text, {
    voice: voice.id,
    rate,
    onDone: () => end(true),
    onError: () => end(false),
    // Android reads the whole tag as a language name, and falls back to the phone's own.
    language: Platform.OS === 'android' ? 'hu' : 'hu-HU',
    // A session of its own, which the iOS silent switch does not mute.
    useApplicationAudioSession: false,
  });
}

/** Where a voice is installed. A browser cannot open the system's settings. */
export const voiceSettings = Platform.select({
  ios: {
    path: 'Settings → Accessibility → Spoken Content → Voices → Hungarian',
    open: () => Linking.openSettings(),
  },
  android: {
    path: 'Settings → Accessibility → Text-to-speech output → Install voice data',
    open: () =>
      Linking.sendIntent('com.android.settings.TTS_SETTINGS').catch(() => Linking.openSettings()),
  },
  default: { path: 'System settings → Accessibility → Speech → add a Hungarian voice' },
});
