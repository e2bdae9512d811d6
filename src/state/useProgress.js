import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useReducer, useRef } from 'react';
import { countMistakes } from './mistakes.js';
import { readKnownTopics, readWeakPoints } from './progress.js';
import { useSpeech } from './SpeechProvider.js';
import { useSections } from './useSections.js';
import { useStored } from './useStored.js';
import { useToday } from './useToday.js';

/** How many times the screen has come back into view. Leaving it draws nothing again. */
function useReturns() {
  const [returns, countReturn] = useReducer((count) => count + 1, 0);
  const hasLeft = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasLeft.current) countReturn();
      return () => (hasLeft.current = true);
    }, []),
  );
  return returns;
}

const ask = (tx, query, value) => query(tx, value);

/** Reads again on each return and not at each answer, which would slow the drill on top. */
function useHistory(query, value) {
  return useStored(['session', 'historyReset'], ask, query, value, useReturns());
}

/** What knownTopics gives. Like the others here, it is undefined until it is read. */
export const useKnownTopics = () => useHistory(readKnownTopics);

export const useWeakPoints = () => useHistory(readWeakPoints, useToday());

export function useMistakeCount() {
  const { isVoiceMissing } = useSpeech();
  return useHistory(countMistakes, { sections: useSections(), canHear: !isVoiceMissing });
}
