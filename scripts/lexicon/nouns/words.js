// Magyar Ispell's words other than verbs and numbers, each with its facts.

import { peopleFacts } from '../../../src/content/nouns/adjectives.js';
import { textOf } from '../../../src/grammar/form.js';
import { lowersAsNoun, nominalFrom } from '../../../src/grammar/nouns/nominal.js';
import { numberReadings } from '../../../src/grammar/numbers/readings.js';
import { tabledWords } from '../../../src/grammar/pronouns/tables.js';
import { tagOf } from '../hunspell.js';
import { formsIn } from './affixes.js';
import { followingHeads } from './compounds.js';
import { fitFacts } from './fit.js';
import { correctedHead, correctedHeads } from './heads.js';

const DECLINED = {
  noun: 'noun',
  adj: 'adjective',
  noun_prs: 'name',
  abr: 'abbreviation',
  noun_pron: 'pronoun',
  adj_wh: 'pronoun',
  adj_num_wh: 'pronoun',
  adj_num: 'numeral',
};
const UNCHANGING = {
  adv: 'adverb',
  neg: 'adverb',
  twin: 'adverb',
  con: 'conjunction',
  sentint: 'interjection',
  post: 'postposition',
  prv: 'prefix',
  det_def: 'article',
  det_indef: 'article',
};
// Hunspell gives many such words front endings by mistake: külországi, Trócsányi.
const BACK_BEFORE_I = /[aáoóuú][^aáeéiíoóöőuúüű]*i$/;
// And some loans: ellipszoid, klorózis, karitatív, Martinovics.
const BACK_LOAN = /(?:oid|ózis|ális|áris|atív|ofil|ovis|[aáoóuú][dv]ics)$/;
const PLACE_IN_I = /(?:bb|nt|tt|ül|ul|ny)i$/;
const NO_STEM_FORMS = { plural: [], accusative: [], superessive: [], my: [] };
// Filed as adjectives by mistake: jojózik, vonakodva.
const NO_ADJECTIVE = /(?:ózik|tlanul|[dl]v[ae]|ítve|lhet|ékben|ával|sesen)$/;
const TAKES_LEG = 'D';
const FORBIDDEN = 'w';
const TAKES_CASES = /[UVW]/;
// The Turkish İ is left out, as it grows longer in lower case. So are õ, ô and û, which are
// read as ő and ű.
const WORD = /^(?!İ|.*[õôû])\p{L}[\p{L}\d'’.-]*(?<!-)$/u;

const isInflected = ({ tags }) => tags.some((tag) => /^is:(?!NOM|i_|bb_)/.test(tag));

// előbbiek and eleget are listed as adverbs, and kintről rightly so.
const isFormOfNoun = ({ tags }) => tags.some((tag) => /:(?:PLUR|ACC|POSS)/.test(tag));

// The rules read these; trillions are not wanted. Words such as mindkettő and félmillió are left.
const isNumber = (lemma) => /\.|[^m]illi|^leg/.test(lemma) || numberReadings(lemma).length > 0;

/** Some entries have no tags. Those with a noun's flags are nouns or names. */
function kindOf(entry) {
  const kind = tagOf(entry, 'po');
  if (kind === 'noun' && /^\p{Lu}\p{Ll}+$/u.test(tagOf(entry, 'st') ?? entry.word))
    return 'noun_prs';
  if (kind || !TAKES_CASES.test(entry.flags) || !/[ABCKLM]/.test(entry.flags)) return kind;
  if (/[FGH]/.test(entry.flags)) return 'adj';
  return /^\p{Lu}/u.test(entry.word) ? 'noun_prs' : 'noun';
}

/** Some words take leg- with no comparative ending to go with it: legalsó, leginkább. */
function withSuperlative(entry) {
  const isOwnWord = tagOf(entry, 'po') === 'adv' || !tagOf(entry, 'st');
  if (!entry.flags.includes(TAKES_LEG) || !isOwnWord) return [entry];
  const tags = entry.tags.filter((tag) => !tag.startsWith('st:'));
  return [entry, { ...entry, word: `leg${entry.word}`, tags }];
}

/** word and kind → its entries, with those of its other stems: házak under ház. */
function groupsOf(entries) {
  const groups = new Map();
  for (const entry of entries) {
    const kind = kindOf(entry);
    const isOwnWord = UNCHANGING[kind] && !entry.flags.includes('u') && !isFormOfNoun(entry);
    const lemma = (!isOwnWord && tagOf(entry, 'st')) || entry.word;
    const partOfSpeech = DECLINED[kind] ?? UNCHANGING[kind];
    if (kind === 'adj' && NO_ADJECTIVE.test(lemma)) continue;
    if (!partOfSpeech || !WORD.test(lemma) || (kind === 'adj_num' && isNumber(lemma))) continue;
    const key = `${lemma} ${partOfSpeech}`;
    if (!groups.has(key)) groups.set(key, { lemma, partOfSpeech, kind, entries: [] });
    groups.get(key).entries.push(entry);
  }
  return [...groups.values()].filter(({ lemma, kind, entries: own }) =>
    own.some((entry) => entry.word === lemma && !(DECLINED[kind] && isInflected(entry))),
  );
}

/** Each people has an entry such as kazahnyelv-. Its adjective has kazahok and kazahul. */
function fitPeople(lemma, attested) {
  const facts = fitFacts(
    lemma,
    { partOfSpeech: 'adjective' },
    { ...attested, ...NO_STEM_FORMS, adverb: [] },
  );
  return { ...facts, ...peopleFacts(nominalFrom(lemma, facts).harmony) };
}

/** An adjective such as utolsó has no degrees, and no adverb. */
const withoutUnattested = (facts, { comparative, adverb }) =>
  facts.partOfSpeech === 'adjective' && comparative.length === 0
    ? { ...facts, comparative: '', ...(adverb.length === 0 && { adverb: '' }) }
    : facts;

/** Hunspell links some adjectives as it would a noun: kintik, zártom. */
const withoutNounLinks = (lemma, attested) => ({
  ...attested,
  ...(PLACE_IN_I.test(lemma) && { plural: [] }),
  ...(lowersAsNoun({ lemma }) && { my: [] }),
});

function isFrontByMistake(lemma, partOfSpeech, { allative }) {
  const isFront = (form) => form.endsWith('hez');
  if (BACK_LOAN.test(lemma)) return allative.length > 0 && allative.every(isFront);
  return BACK_BEFORE_I.test(lemma) && /name|adjective/.test(partOfSpeech) && allative.some(isFront);
}

function declinedFacts({ lemma, partOfSpeech }, found, { spellings, heads }) {
  const attested = partOfSpeech === 'adjective' ? withoutNounLinks(lemma, found) : found;
  if (/pronoun|numeral|abbreviation/.test(partOfSpeech) && attested.inessive.length === 0) {
    return { partOfSpeech, onlyCases: ['nominative'] };
  }
  if (isFrontByMistake(lemma, partOfSpeech, attested)) return { partOfSpeech };
  if (partOfSpeech === 'adjective' && spellings.has(`${lemma}nyelv-`)) {
    return fitPeople(lemma, attested);
  }
  const like = correctedHead(lemma, partOfSpeech, attested, heads);
  if (like) return { partOfSpeech, like };
  return withoutUnattested(fitFacts(lemma, { partOfSpeech }, attested), attested);
}

/** [[lemma, facts]] */
export function deriveWords(dictionary, rules) {
  const isForbidden = ({ flags }) => flags.includes(FORBIDDEN);
  const forbidden = new Set(dictionary.filter(isForbidden).map(({ word }) => word));
  const known = { spellings: new Set(dictionary.map(({ word }) => word)), heads: correctedHeads() };
  const entries = dictionary.filter((entry) => !isForbidden(entry)).flatMap(withSuperlative);
  const tabled = new Set(
    tabledWords().flatMap(([, { table }]) => table.map(({ form }) => textOf(form))),
  );
  const isOurs = ({ lemma, partOfSpeech }) =>
    partOfSpeech === 'pronoun' && lemma !== 'mi' && tabled.has(lemma);
  const words = groupsOf(entries)
    .filter((group) => !isOurs(group))
    .map((group) => [
      group.lemma,
      UNCHANGING[group.kind]
        ? { partOfSpeech: group.partOfSpeech }
        : declinedFacts(group, formsIn(group.entries, rules, forbidden), known),
    ]);
  return followingHeads(words, known);
}
