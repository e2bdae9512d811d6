import { useNavigation } from '@react-navigation/native';
import { keptIds, wordFromMatch } from '../learning/search/myWords.js';
import { readWordsSpelt, saveWord } from '../storage/words.js';
import { useNotify } from './NoticeProvider.js';
import { useSave, useStored } from './useStored.js';

/** Which of a search's matches are in My words, and a way to add one. */
export function useMyWords(matches) {
  const navigation = useNavigation();
  const save = useSave();
  const notify = useNotify();
  const words = useStored(
    ['word'],
    readWordsSpelt,
    matches.map(({ lemma }) => lemma),
  );
  const kept = keptIds(matches, words ?? []);

  async function keep(match) {
    const word = wordFromMatch(match);
    // The learner words the meaning where the dictionary has none.
    if (word.source !== 'dictionary') return navigation.push('WordForm', word);
    const { value } = await save(saveWord, word);
    if (value) notify({ message: `Added “${word.hu}” to My words` });
  }

  return { isKept: ({ id }) => kept.has(id), keep };
}
