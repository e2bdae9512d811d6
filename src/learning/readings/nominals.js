import {
  compoundBehind,
  isDictionaryForm,
  looksLikeLemma,
  nominalByRule,
} from '../../grammar/analyser/lemmas.js';
import { listedNominals } from '../../grammar/nouns/index.js';
import { rankedRows } from './index.js';

const OPEN_CLASSES = ['noun', 'adjective', 'numeral'];
const NEVER_DECLINED = ['postposition', 'conjunction', 'article', 'particle', 'prefix'];

/** Ház is the common noun, Sütő the surname, and sütő no name while it can be anything else. */
function lemmaMeant(text, rows) {
  const lemmas = rows.map(({ reading }) => reading.lemma);
  const isCommonWord =
    rows[0].entry && text !== text.toUpperCase() && lemmas[0] === text.toLowerCase();
  return !isCommonWord && lemmas.includes(text) ? text : lemmas[0];
}

/** A noun and an adjective of one spelling are both given, but not the noun én beside the pronoun. */
function withTwins(nominals) {
  const [first] = nominals;
  const kinds = OPEN_CLASSES.includes(first.partOfSpeech) ? OPEN_CLASSES : [first.partOfSpeech];
  const byName = new Map();
  for (const nominal of [...nominals, ...listedNominals(first.lemma)]) {
    const name = `${nominal.id} ${nominal.partOfSpeech}`;
    const belongs = nominal.lemma === first.lemma && kinds.includes(nominal.partOfSpeech);
    if (belongs && !byName.has(name)) byName.set(name, nominal);
  }
  return [...byName.values()];
}

/**
 * The nominals that a dictionary form or an id names, the likeliest first. A word that is no form
 * of anything known is declined by rule, and has the source 'rule'. A form of a known word, such
 * as kezet, has none.
 */
export function nominalsToDecline(text) {
  if (text.includes('#')) return listedNominals(text);
  const rows = rankedRows(text);
  const own = rows.filter(({ reading }) => isDictionaryForm(reading));
  if (own.length > 0) {
    const lemma = lemmaMeant(text, own);
    return withTwins(
      own.map(({ reading }) => reading.nominal).filter((each) => each.lemma === lemma),
    );
  }
  if (rows[0]?.entry && NEVER_DECLINED.includes(rows[0].reading.partOfSpeech)) return [];
  const compound = compoundBehind(text);
  if (compound) return [compound];
  const isKnownForm = rows.some(
    ({ reading, entry }) => (entry || reading.place) && reading.nominal && reading.cell,
  );
  return isKnownForm || !looksLikeLemma(text) ? [] : [nominalByRule(text)];
}
