// Magyar Ispell's words other than verbs and numbers, each with its facts.

import { isShown, textOf } from '../../../src/grammar/form.js';
import { correctedWords } from '../../../src/grammar/nouns/corrections.js';
import { nominalFrom, withLead } from '../../../src/grammar/nouns/nominal.js';
import { tagOf } from '../hunspell.js';
import { formsIn } from './affixes.js';
import { fitFacts, formsOfPart, PART_NAMES } from './fit.js';

const DECLINED = {
  noun: 'noun',
  adj: 'adjective',
  noun_prs: 'name',
  abr: 'abbreviation',
  noun_pron: 'pronoun',
  adj_wh: 'pronoun',
  adj_num_wh: 'pronoun',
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
const TAKES_LEG = 'D';
const FORBIDDEN = 'w';
const TAKES_CASES = /[UVW]/;
const WORD = /^\p{L}[\p{L}\d'’.-]*(?<!-)$/u;

const isInflected = ({ tags }) => tags.some((tag) => /^is:(?!NOM|i_|bb_)/.test(tag));

// előbbiek and eleget are listed as adverbs, and kintről rightly so.
const isFormOfNoun = ({ tags }) => tags.some((tag) => /:(?:PLUR|ACC|POSS)/.test(tag));

/** Some entries have no tags. Those with a noun's flags are nouns or names. */
function kindOf(entry) {
  const kind = tagOf(entry, 'po');
  if (kind === 'noun' && /^\p{Lu}\p{Ll}+$/u.test(tagOf(entry, 'st') ?? entry.word))
    return 'noun_prs';
  if (kind || !TAKES_CASES.test(entry.flags) || !/[ABCKLM]/.test(entry.flags)) return kind;
  if (/[FGH]/.test(entry.flags)) return 'adj';
  return /^\p{Lu}/u.test(entry.word) ? 'noun_prs' : 'noun';
}

/** A compound of a word that we have corrected follows it, if Hunspell has the same forms. */
function correctedHead(lemma, partOfSpeech, attested, heads) {
  for (let at = 2; at < lemma.length - 1; at += 1) {
    const head = heads.get(`${lemma.slice(at)} ${partOfSpeech}`);
    const compound = head && withLead(lemma.slice(0, at), head);
    const agrees = (name) => {
      const forms = formsOfPart(compound, name);
      const [first] = forms.filter(isShown).map(textOf);
      if (attested[name].length === 0) return true;
      const all = forms.map(textOf);
      return attested[name].includes(first) && attested[name].every((form) => all.includes(form));
    };
    if (compound && attested.plural.length > 0 && PART_NAMES.every(agrees)) return head.id;
  }
  return null;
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
    if (!partOfSpeech || !WORD.test(lemma)) continue;
    const key = `${lemma} ${partOfSpeech}`;
    if (!groups.has(key)) groups.set(key, { lemma, partOfSpeech, kind, entries: [] });
    groups.get(key).entries.push(entry);
  }
  return [...groups.values()].filter(({ lemma, kind, entries: own }) =>
    own.some((entry) => entry.word === lemma && !(DECLINED[kind] && isInflected(entry))),
  );
}

/** [[lemma, facts]] */
export function deriveWords(dictionary, rules) {
  const isForbidden = ({ flags }) => flags.includes(FORBIDDEN);
  const forbidden = new Set(dictionary.filter(isForbidden).map(({ word }) => word));
  const spellings = new Set(dictionary.map(({ word }) => word));
  const heads = new Map(
    correctedWords()
      .filter(([, { partOfSpeech }]) => partOfSpeech === 'noun' || partOfSpeech === 'adjective')
      .map(([id, facts]) => [`${id} ${facts.partOfSpeech}`, nominalFrom(id, facts)]),
  );
  return groupsOf(dictionary.filter((entry) => !isForbidden(entry)).flatMap(withSuperlative)).map(
    (group) => {
      const { lemma, partOfSpeech, kind, entries } = group;
      if (UNCHANGING[kind]) return [lemma, { partOfSpeech }];
      const attested = formsIn(entries, rules, forbidden);
      // The compounds of hely have their usual accusative as an entry of its own.
      if (lemma.endsWith('hely') && spellings.has(`${lemma}et`))
        attested.accusative = [`${lemma}et`];
      if (partOfSpeech === 'pronoun' && attested.inessive.length === 0) {
        return [lemma, { partOfSpeech, onlyCases: ['nominative'] }];
      }
      if (partOfSpeech !== 'noun' && partOfSpeech !== 'pronoun' && BACK_BEFORE_I.test(lemma)) {
        if (attested.allative[0]?.endsWith('hez')) return [lemma, { partOfSpeech }];
      }
      // Each people has an entry such as kazahnyelv-. Its adjective has kazahok and kazahul.
      if (partOfSpeech === 'adjective' && spellings.has(`${lemma}nyelv-`)) {
        const facts = fitFacts(
          lemma,
          { partOfSpeech, lowering: false },
          { ...attested, adverb: [] },
        );
        return [
          lemma,
          { ...facts, adverb: nominalFrom(lemma, facts).harmony === 'back' ? '~ul' : '~ül' },
        ];
      }
      const like = correctedHead(lemma, partOfSpeech, attested, heads);
      return [lemma, like ? { partOfSpeech, like } : fitFacts(lemma, { partOfSpeech }, attested)];
    },
  );
}
