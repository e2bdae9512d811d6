// A relative is their facts, with the words for them: { ...facts, my, your, they }.

import { FOREBEARS, LIVES } from '../../content/story/family.js';
import { numberInWords } from '../../grammar/numbers/index.js';
import { englishOrdinal } from '../../grammar/numbers/numerals.js';
import { capitalise } from '../../grammar/text.js';
import { compareDates } from './dates.js';
import { is, t } from './phrases.js';
import { tooOld } from './steps/fields.js';
import { inflected, withArticle } from './words.js';

const PRONOUNS = { man: 'he', woman: 'she' };
const SIDES = { father: ['apai', 'paternal'], mother: ['anyai', 'maternal'] };

/** `my` is az idősebb fiam, `bare` is that with no article, and `your()` is how an official says it. */
export function kin(noun, english, sex, [adjective, englishAdjective] = []) {
  const lead = (word, rest) => (word ? `${word} ${rest}` : rest);
  const form = (owner, caseId = 'nominative') =>
    lead(adjective, inflected(noun, { owner, case: caseId }));
  const en = lead(englishAdjective, english);
  const said = (caseId) => withArticle(form('3sg', caseId));
  return {
    my: t`${withArticle(form('1sg'))} | my ${en}`,
    bare: t`${form('1sg')} | my ${en}`,
    myObject: withArticle(form('1sg', 'accusative')),
    they: PRONOUNS[sex] ?? `my ${en}`,
    your: () => ({
      hu: said('nominative'),
      accusative: said('accusative'),
      dative: said('dative'),
      instrumental: said('instrumental'),
      en: `your ${en}`,
    }),
  };
}

const SPOUSES = { woman: ['feleség', 'wife'], man: ['férj', 'husband'] };
const BETROTHED = { woman: ['menyasszony', 'fiancée'], man: ['vőlegény', 'fiancé'] };

export function partnerOf({ partner }) {
  const sex = partner.sex?.value;
  const words = is(partner.status, 'partnered', 'engaged')
    ? (is(partner.status, 'engaged') && BETROTHED[sex]) || ['pár', 'partner']
    : (SPOUSES[sex] ?? ['házastárs', 'spouse']);
  return { ...partner, ...kin(...words, sex) };
}

/** What tells a child from the others who go by the same noun. */
function rankAmong(group, child) {
  const at = group.indexOf(child);
  const isTwin = (other) =>
    other !== child && other.born && child.born && compareDates(other.born, child.born) === 0;
  if (group.length === 1) return [];
  if (group.some(isTwin))
    return [numberInWords(at + 1, { kind: 'ordinal' }), englishOrdinal(at + 1)];
  if (group.length === 2) return at === 0 ? ['idősebb', 'elder'] : ['fiatalabb', 'younger'];
  if (at === 0) return ['legidősebb', 'eldest'];
  if (at === group.length - 1) return ['legfiatalabb', 'youngest'];
  return [numberInWords(at + 1, { kind: 'ordinal' }), englishOrdinal(at + 1)];
}

/** Eldest first: by their dates if all have one, and otherwise as they are listed. */
export function childrenOf({ children: { list } }) {
  const children = list.every(({ born }) => born)
    ? [...list].sort((a, b) => compareDates(a.born, b.born))
    : list;
  const areKindsKnown = children.every(({ kind }) => kind);
  return children.map((child) => {
    const group = children.filter(({ kind }) => !areKindsKnown || kind === child.kind);
    const { hu, en } = areKindsKnown ? child.kind : { hu: 'gyerek', en: 'child' };
    const sex = child.kind && (is(child.kind, 'son') ? 'man' : 'woman');
    return { ...child, ...kin(hu, en, sex, rankAmong(group, child)) };
  });
}

const englishForebear = (line) =>
  'great-'.repeat(Math.max(0, line.length - 2)) + (line.length > 1 ? 'grand' : '') + line.at(-1);

/** A line goes up from the learner: ['father', 'mother'] is the father's mother. */
export function forebear(line, { withSide } = {}) {
  const isMan = line.at(-1) === 'father';
  const noun = FOREBEARS[line.length - 1][isMan ? 0 : 1];
  const side = withSide && line.length > 1 ? SIDES[line[0]] : [];
  return kin(noun, englishForebear(line), isMan ? 'man' : 'woman', side);
}

const linesFrom = (lines) =>
  lines[0].length > FOREBEARS.length
    ? []
    : [
        ...lines,
        ...linesFrom(lines.flatMap((line) => Object.keys(SIDES).map((up) => [...line, up]))),
      ];

/** Every ancestor that can be picked. */
export const LINES = linesFrom([['father'], ['mother']]).map((line) => {
  const value = line.join("'s ");
  const title = capitalise(englishForebear(line));
  return { value, label: line.length > 1 ? `${title}: ${value}` : title, line };
});

export const parentsOf = (facts) =>
  ['mother', 'father'].map((key) => ({ ...facts[key], key, ...forebear([key]) }));

const DEAD = LIVES.find((life) => is(life, 'dead'));
const GENERATIONS_ALIVE = 3;

/** Nobody speaks of a great-great-grandfather, or of one born in 1849, in the present tense. */
const cannotBeAlive = (line, facts) =>
  line.length > GENERATIONS_ALIVE || tooOld(facts.ancestor.born, facts);

/** An ancestor who is a parent has that parent's facts. */
export function ancestorOf(facts) {
  const line = facts.ancestor.line?.line;
  if (!line)
    return { ...facts.ancestor, ...kin('felmenő', 'ancestor', null, ['magyar', 'Hungarian']) };
  const known = line.length === 1 ? facts[line[0]] : cannotBeAlive(line, facts) && { life: DEAD };
  return { ...known, ...facts.ancestor, line, ...forebear(line) };
}

/** The sections that tell of those between the parents and the ancestor. */
export const BETWEEN = ['grandparent', 'greatGrandparent', 'greatGreatGrandparent'];

/** Those below the ancestor, from the ancestor's child down to the learner's parent. */
export const descentOf = (facts, line) =>
  line
    .slice(0, -1)
    .map((role, at) => ({
      ...facts[at === 0 ? role : BETWEEN[at - 1]],
      role,
      ...forebear(line.slice(0, at + 1)),
    }))
    .reverse();
