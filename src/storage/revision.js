import { VOCAB_KEY_PREFIX } from '../learning/questions/vocabQuestions.js';
import { getRecords } from './records.js';
import { readDueIds } from './review.js';

// More than any game deals.
const MOST_OF_A_KIND = 300;

// A key names its word second: conj:olvas:past:def:3sg, vocab:<id>:en-hu.
const MISSED = `SELECT DISTINCT isVocab, substr(rest, 1, instr(rest, ':') - 1) AS subject FROM (
  SELECT substr(questionKey, 1, length(?1)) = ?1 AS isVocab,
    substr(questionKey, instr(questionKey, ':') + 1) || ':' AS rest
  FROM questionStats WHERE weight > 1)`;

/**
 * What the learner has to revise: the `words` ({ hu, en }) that are due or were missed, and the
 * `lemmas` whose forms were missed.
 */
export async function readRevision(tx, day, sections) {
  const missed = await tx.first(
    `SELECT json_group_array(subject) FILTER (WHERE isVocab) AS wordIds,
       json_group_array(subject) FILTER (WHERE NOT isVocab) AS lemmas FROM (${MISSED})`,
    VOCAB_KEY_PREFIX,
  );
  const ids = [
    ...(await readDueIds(tx, day, MOST_OF_A_KIND)),
    ...JSON.parse(missed.wordIds).slice(0, MOST_OF_A_KIND),
  ];
  const own = await getRecords(tx, 'word', ids);
  const copies = await getRecords(tx, 'studiedWord', ids);
  const lacking = new Set(ids.filter((id) => !own.has(id) && !copies.has(id)));
  const unstudied = sections.flatMap(({ words }) => words.filter(({ id }) => lacking.has(id)));
  const curated = new Map([...copies, ...unstudied.map((word) => [word.id, word])]);
  return {
    words: ids.map((id) => own.get(id) ?? curated.get(id)).filter((word) => word && !word.deleted),
    lemmas: JSON.parse(missed.lemmas),
  };
}
