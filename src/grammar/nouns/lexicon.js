import rows from '../../content/nouns.json' with { type: 'json' };
import { harmonyFrom, stemClassOf } from './stems.js';

const variants = (forms) => (forms ? forms.split('|') : []);

function nounFrom([lemma, gloss, plural, accusative, superessive, possessive, tags, odd = {}]) {
  const noun = {
    lemma,
    gloss,
    plural: variants(plural),
    accusative: variants(accusative),
    superessive: variants(superessive),
    possessive: variants(possessive),
    tags: tags ? tags.split(' ') : [],
    vacillates: odd.vacillates ?? false,
    tolerated: variants(odd.tolerated),
    my: odd.my && variants(odd.my),
    myMany: odd.myMany && variants(odd.myMany),
    hisMany: odd.hisMany && variants(odd.hisMany),
  };
  noun.harmony = harmonyFrom(lemma, noun.possessive[0]);
  noun.stemClass = stemClassOf(noun);
  return noun;
}

let nouns;
let byLemma;

export const storedNouns = () => (nouns ??= rows.map(nounFrom));

/** The stored noun with this spelling. Letter case does not count, accents do. */
export function knownNoun(lemma) {
  byLemma ??= new Map(storedNouns().map((noun) => [noun.lemma.toLowerCase(), noun]));
  return byLemma.get(lemma.toLowerCase());
}
