import { VOCAB_KEY_PREFIX } from '../learning/questions/vocabQuestions.js';
import { readWeights } from './attempts.js';
import { getRecords } from './records.js';
import { readDueIds } from './review.js';

// More than any game deals.
const MOST_OF_A_KIND = 300;

/**
 * What the learner has to revise: the `words` ({ hu, en }) that are due or were missed, and the
 * `lemmas` whose forms were missed.
 */
export async function readRevision(tx, day, sections) {
  // A key names its word second: conj:olvas:past:def:3sg, vocab:<id>:en-hu.
  const missed = [...(await readWeights(tx)).keys()];
  const subjectsOf = (keys) => [...new Set(keys.map((key) => key.split(':')[1]))];
  const isVocab = (key) => key.startsWith(VOCAB_KEY_PREFIX);
  const ids = [
    ...(await readDueIds(tx, day, MOST_OF_A_KIND)),
    ...subjectsOf(missed.filter(isVocab)).slice(0, MOST_OF_A_KIND),
  ];
  const own = await getRecords(tx, 'word', ids);
  const copies = await getRecords(tx, 'studiedWord', ids);
  const lacking = new Set(ids.filter((id) => !own.has(id) && !copies.has(id)));
  const unstudied = sections.flatMap(({ words }) => words.filter(({ id }) => lacking.has(id)));
  const curated = new Map([...copies, ...unstudied.map((word) => [word.id, word])]);
  return {
    words: ids.map((id) => own.get(id) ?? curated.get(id)).filter((word) => word && !word.deleted),
    lemmas: subjectsOf(missed.filter((key) => !isVocab(key))),
  };
}
