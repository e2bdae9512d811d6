import { SEARCH_EXAMPLES } from '../reference/lookup/examples.js';
import LookupPage from '../reference/lookup/LookupPage.js';
import WordsToLearn from './WordsToLearn.js';

/** From Home's field the learner has come to type; from Words, as likely to browse. */
export default function DictionaryScreen({ route }) {
  return (
    <LookupPage
      forLearning
      autoFocus={route.params?.isTyping}
      Idle={WordsToLearn}
      label="Search the dictionary"
      placeholder={SEARCH_EXAMPLES}
    />
  );
}
