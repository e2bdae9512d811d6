import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { onForegroundChange } from '../device/foreground.js';
import { discardLeftovers, startRecording } from '../device/recorder';
import { takeTurns } from '../storage/turns.js';
import { useSpeech } from './SpeechProvider.js';

const LONGEST_RECORDING = 120_000;

/** One take at a time. Steps wait their turn, so a discard also catches a take that is under way. */
function createDeck(setStatus) {
  let stopRecording = null;
  let take = null;
  const queue = takeTurns();
  const inTurn = (step) => () => {
    queue(step).catch(() => setStatus('failed'));
  };

  async function stop() {
    const stopping = stopRecording;
    stopRecording = null;
    if (!stopping) return;
    take = await stopping();
    setStatus('recorded');
  }

  async function discard() {
    await stop();
    take?.discard();
    take = null;
    setStatus('idle');
  }

  async function record() {
    await discard();
    setStatus('starting');
    stopRecording = await startRecording();
    setStatus(stopRecording ? 'recording' : 'refused');
  }

  return {
    record: inTurn(record),
    stop: inTurn(stop),
    discard: inTurn(discard),
    clear: inTurn(discardLeftovers),
    play: inTurn(() => take?.play()),
    hush: () => take?.hush(),
  };
}

/**
 * The learner's voice, kept only while its screen is shown and the app is in front. `status` is
 * idle, starting, recording, recorded, refused or failed.
 */
export function useRecording() {
  const { stop: stopSpeaking } = useSpeech();
  const [status, setStatus] = useState('idle');
  const [deck] = useState(() => createDeck(setStatus));

  useEffect(() => deck.clear(), [deck]);
  useFocusEffect(useCallback(() => deck.discard, [deck]));

  useEffect(() => {
    // The system's question about the microphone also takes the app out of the foreground.
    if (status !== 'recording' && status !== 'recorded') return undefined;
    return onForegroundChange((isActive) => isActive || deck.discard());
  }, [deck, status]);

  useEffect(() => {
    const timer = status === 'recording' && setTimeout(deck.stop, LONGEST_RECORDING);
    return () => clearTimeout(timer);
  }, [deck, status]);

  const inSilence = (step) => () => {
    stopSpeaking();
    step();
  };
  return { ...deck, status, record: inSilence(deck.record), play: inSilence(deck.play) };
}
