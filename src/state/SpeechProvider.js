import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { onForeground } from '../device/foreground.js';
import { findHungarianVoice, speakHungarian, stopSpeaking } from '../device/speech.js';
import { useNotify } from './NoticeProvider.js';
import { useSettings } from './useSettings.js';

// The system's list is often empty at first, so an empty answer is asked again after these waits.
const RETRY_WAITS = [1000, 4000, 10000];

const SLOWER = 0.6;

const ASK_FIRST =
  'Your only Hungarian voice works online. To read out your own text, it sends that text to its provider.';
const OUT_OF_REACH = 'The Hungarian voice could not speak. It needs a connection.';
const NOT_INSTALLED = 'The Hungarian voice could not speak. Settings says how to install it.';

const SpeechContext = createContext(null);

/**
 * `{ canSpeak, isVoiceMissing, speak(text, { isBundled, isSlow, onStart, onEnd }), stop }`, where
 * `onEnd` learns whether the text was said to its end. Both flags are false until the system answers.
 * Text counts as the learner's own unless it `isBundled`, and goes to an online voice only
 * once they have agreed. After a voice has failed both flags are true: it may be tried again.
 */
export const useSpeech = () => useContext(SpeechContext);

function useHungarianVoice() {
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

  return voice;
}

export default function SpeechProvider({ children }) {
  const [{ speechRate: rate, mayUseOnlineVoice }, changeSettings] = useSettings();
  const notify = useNotify();
  const voice = useHungarianVoice();
  // Android also lists voices whose data is not installed, which shows only on speaking.
  const [hasFailed, setHasFailed] = useState(false);

  const speech = useMemo(() => {
    function report(hasSpoken) {
      setHasFailed(!hasSpoken);
      if (!hasSpoken) notify({ message: voice.isOnline ? OUT_OF_REACH : NOT_INSTALLED });
    }

    function speak(text, { isBundled = false, isSlow = false, onStart, onEnd } = {}) {
      if (!voice) return;
      function say() {
        speakHungarian(text, {
          voice,
          rate: isSlow ? rate * SLOWER : rate,
          onCut: () => onEnd?.(false),
          onEnd(hasSpoken) {
            report(hasSpoken);
            onEnd?.(hasSpoken);
          },
        });
        onStart?.();
      }
      if (isBundled || !voice.isOnline || mayUseOnlineVoice) return say();
      function allow() {
        changeSettings({ mayUseOnlineVoice: true });
        say();
      }
      notify({ message: ASK_FIRST, action: { label: 'Allow', onPress: allow } });
    }

    return {
      canSpeak: Boolean(voice),
      isVoiceMissing: voice === null || hasFailed,
      speak,
      stop: stopSpeaking,
    };
  }, [voice, rate, mayUseOnlineVoice, hasFailed, changeSettings, notify]);

  return <SpeechContext value={speech}>{children}</SpeechContext>;
}
