import { useMemo } from 'react';
import { wordsOfLesson } from '../learning/lessonWords.js';
import { pairKey } from '../learning/wordRules.js';
import { studyWords } from '../storage/bulkWords.js';
import { readKeptPairs } from '../storage/words.js';
import { useSave, useStored } from './useStored.js';

/** A lesson's `words`, how many are `missing` from My words once that is known, and a way to add them. */
export function useLessonWords(lesson) {
  const save = useSave();
  const words = useMemo(() => wordsOfLesson(lesson), [lesson]);
  const keys = [...new Set(words.map(pairKey))];
  const kept = useStored(['word'], readKeptPairs, keys);
  return { words, missing: kept && keys.length - kept.size, add: () => save(studyWords, words) };
}
