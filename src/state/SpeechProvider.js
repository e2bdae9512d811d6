import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { onForeground } from '../device/foreground.js';
import { findHungarianVoice, speakHungarian } from '../device/speech.js';
import { useSettings } from './useSettings.js';

// The system's list is often empty at first, so an empty answer is asked again after these waits.
const RETRY_WAITS = [1000, 4000, 10000];

const SpeechContext = createContext(null);

/** `{ canSpeak, isVoiceMissing, speak(text) }`. Both flags are false until the system answers. */
export const useSpeech = () => useContext(SpeechContext);

export default function SpeechProvider({ children }) {
  const [{ speechRate }] = useSettings();
  const [voice, setVoice] = useState();

  useEffect(() => {
    let timer;
    let stopped = false;
    async function look([wait, ...laterWaits]) {
      const found = await findHungarianVoice();
      if (stopped) return;
      setVoice(found);
      clearTimeout(timer);
      if (!found && wait) timer = setTimeout(() => look(laterWaits), wait);
    }
    look(RETRY_WAITS);
    const stop = onForeground(() => look(RETRY_WAITS));
    return () => {
      stopped = true;
      clearTimeout(timer);
      stop();
    };
  }, []);

  const speech = useMemo(
    () => ({
      canSpeak: Boolean(voice),
      isVoiceMissing: voice === null,
      speak: (text) => voice && speakHungarian(text, { voice, rate: speechRate }),
    }),
    [voice, speechRate],
  );

  return <SpeechContext value={speech}>{children}</SpeechContext>;
}
