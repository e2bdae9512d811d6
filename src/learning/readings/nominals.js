import { nominalByRule, looksLikeLemma } from '../../grammar/analyser/lemmas.js';
import { listedNominals } from '../../grammar/nouns/index.js';
import { rankedRows } from './index.js';

const isOwnLemma = ({ nominal, cell, text, lemma }) =>
  nominal && text === lemma && cell?.case === 'nominative' && !cell.owner;

/**
 * The nominals that a dictionary form or an id names, the likeliest first. A word that is no form
 * of anything known is declined by rule, and has the source 'rule'. A form of another word, such
 * as kezet, has none.
 */
export function nominalsToDecline(text) {
  if (text.includes('#')) return listedNominals(text);
  const rows = rankedRows(text);
  const own = rows.filter(({ reading }) => isOwnLemma(reading));
  // Ház is the noun and Sütő the name, but sütő is no name while it can be anything else.
  const asTyped = own.filter(({ reading }) => reading.lemma === text);
  const chosen =
    own[0]?.entry && own[0].reading.lemma === text.toLowerCase()
      ? own.filter(({ reading }) => reading.lemma === own[0].reading.lemma)
      : asTyped.length > 0
        ? asTyped
        : own;
  if (chosen.length > 0) {
    const nominals = chosen.map(({ reading }) => reading.nominal);
    const twins = listedNominals(nominals[0].lemma).filter(
      ({ lemma }) => lemma === nominals[0].lemma,
    );
    const isNew = (twin) =>
      !nominals.some(
        ({ id, partOfSpeech }) => id === twin.id && partOfSpeech === twin.partOfSpeech,
      );
    return [...nominals, ...twins.filter(isNew)];
  }
  const isKnownForm = rows.some(({ reading, entry }) => entry && reading.nominal && reading.cell);
  return isKnownForm || !looksLikeLemma(text) ? [] : [nominalByRule(text)];
}
