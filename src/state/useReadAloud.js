import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { spellOut } from '../grammar/numbers/index.js';
import { useSpeech } from './SpeechProvider.js';

/**
 * `{ canSpeak, heard, start(sentence), stop }`, where `heard` is the sentence being said. They are
 * said one at a time, since a voice refuses a long text. Leaving the screen stops it.
 */
export function useReadAloud(sentences) {
  const speech = useSpeech();
  const latest = useRef(speech);
  const isReading = useRef(false);
  const [heard, setHeard] = useState(null);
  // Agreeing to an online voice makes a new `speak`, which the next sentence needs.
  useEffect(() => {
    latest.current = speech;
  });

  function moveTo(sentence) {
    isReading.current = sentence !== null;
    setHeard(sentence);
  }

  function say(at) {
    latest.current.speak(spellOut(sentences[at].hu), {
      isBundled: !sentences[at].isOwn,
      onStart: () => moveTo(sentences[at]),
      onEnd: (hasSpoken) => (hasSpoken && at + 1 < sentences.length ? say(at + 1) : moveTo(null)),
    });
  }

  const stop = useCallback(() => isReading.current && latest.current.stop(), []);
  useFocusEffect(useCallback(() => stop, [stop]));

  const start = (sentence) => say(Math.max(0, sentences.indexOf(sentence)));
  return { canSpeak: speech.canSpeak, heard, start, stop };
}
