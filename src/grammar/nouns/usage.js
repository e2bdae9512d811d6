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
const MADE_TO_DESCRIBE = /(?:h[ae]t(?:[óő]|[ae]tl[ae]n)|szerű)$/;
// Few of these kinds are graded: learned words, sides taken, shades, and what was left undone.
const IS_LEARNED = /(?:ikus|[aá][lr]is|ista|oid|ellenes|ys)$/;
const IS_SHADE = /..(?:fehér|fekete|szürke|barna|szőke|piros|vörös|sárga|zöld|kék|lila)$/;
const IS_UNDONE = /[ae]tl[ae]n$/;
// kétatomos, többlépcsős
const IS_COUNTED = /^(?:egy|két|három|négy|öt|hat|hét|nyolc|kilenc|tíz|több).{4,}s$/;
const SELDOM_GRADED = [IS_LEARNED, IS_SHADE, IS_UNDONE, IS_COUNTED];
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
  if (MADE_TO_DESCRIBE.test(lemma)) return DEGREES;
  if (MADE_TO_SORT.test(lemma)) return isMade ? NEITHER : ADVERB;
  return isMade || SELDOM_GRADED.some((kind) => kind.test(lemma)) ? ADVERB : DEGREES;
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
  if (cell.case === 'essive') return false;
  // The few that can be owned say how: mim, százai, néhányunk.
  return !cell.owner || facts.his !== undefined || (cell.number !== 'pl' && cell.owner in facts);
}
