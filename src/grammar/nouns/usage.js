// Forms that the rules can build but that nobody needs: "my Budapest", ~~kétágyasabb~~. They are
// read, and left out of tables.

import { ABSOLUTE, GRADED, SORTING } from '../../content/nouns/degrees.js';
import { wordsIn } from '../../content/nouns/words.js';
import { writtenPart } from './principalParts.js';

// How much an adjective has. Each includes the one before.
const [NEITHER, ADVERB, DEGREES] = [0, 1, 2];

// Kinds, measures, and what is in a degree already: sokféle, kétszobás, koalíciós, legfelső, jobb.
const ONLY_SORTS =
  /(?:féle|fajta|forma|lakta|nemű|.szép|bb|..(?:ágyas|szobás|emeletes|órás|perces|hetes)|(?:méter|liter)es|(?:forint|dollár)os|(?:eur|kil)ós|tonnás|...[cz]iós)$|^leg.*s[óő]$/;
// megyei, húszéves, cukormentes
const IS_ABSOLUTE = /(?:i|..éves|hónapos|mentes)$/;
// A participle, or an adjective that needs another before it: érkező, pácolt, című.
const MADE_TO_SORT = /[óőúűt]$/;
const MADE_TO_DESCRIBE = /(?:h[ae]t[óő]|szerű)$/;
// The first adverb is shown, and is none in -lag.
const GRADABLE_ADVERB = /^(?!\?)(?![^|]*l[ae]g)./;

let exceptions;

const listExceptions = () =>
  new Map(
    [SORTING, ABSOLUTE, GRADED].flatMap((words, range) =>
      wordsIn(words).map((word) => [word, range]),
    ),
  );

function rangeOf({ lemma, partOfSpeech, source, facts }) {
  if (partOfSpeech === 'numeral') return DEGREES;
  if (partOfSpeech === 'pronoun') return ONLY_SORTS.test(lemma) ? NEITHER : ADVERB;
  if (partOfSpeech !== 'adjective') return NEITHER;
  const listed = (exceptions ??= listExceptions()).get(lemma);
  if (listed !== undefined) return listed;
  if (ONLY_SORTS.test(lemma)) return NEITHER;
  if (facts.absolute || IS_ABSOLUTE.test(lemma)) return ADVERB;
  const isMade = source === 'derived' || source === 'compound';
  return isMade && MADE_TO_SORT.test(lemma) && !MADE_TO_DESCRIBE.test(lemma) ? NEITHER : DEGREES;
}

/** gyorsabban follows gyorsan, but nothing follows főleg or nagyon. */
const gradesAdverb = (nominal) =>
  !nominal.facts.plainAdverb &&
  GRADABLE_ADVERB.test(writtenPart(nominal, 'adverb', nominal.harmony));

/** Whether the word's forms in this cell belong in a table. */
export function isInUse(nominal, cell) {
  const isAdverb = cell.case === 'adverb';
  if (cell.degree) return rangeOf(nominal) === DEGREES && (!isAdverb || gradesAdverb(nominal));
  if (isAdverb) return rangeOf(nominal) !== NEITHER;
  const { partOfSpeech, facts } = nominal;
  if (partOfSpeech === 'name') return cell.number !== 'pl' && !cell.owner && cell.case !== 'essive';
  if (partOfSpeech !== 'pronoun' && partOfSpeech !== 'numeral') return true;
  // The few that can be owned say how: mim, egyikünk, százai.
  return cell.case !== 'essive' && (!cell.owner || facts.his !== undefined);
}
