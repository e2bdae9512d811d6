// The rules that shaped a form, told to a beginner in marked text. Each note is given the form,
// its `word` as marked text (and as `core` without volna), the verb, the class of its `base`, and the cell.

import { finalConsonant } from '../sounds.js';
import { endsInCluster, endsInLongVowelAndT } from './soundRules.js';

export const affix = (text) => `*-${text}*`;

const SECOND_STEM_RULES = ['szStem', 'vStem', 'vowelDrops', 'vowelReturns'];

const OWN_STEM_RULES = ['potentialStem', 'szBecomesV'];

/** An irregular past or command is one piece with its mark: tett-, tegy-. */
const irregularStemOf = (form, { tense }) =>
  form.stem + (tense === 'imperative' || /^tt?$/.test(form.mark) ? form.mark : '');

/** A form's stem as it was before any ending changed its last sound. */
export function plainStemOf(form, base, cell) {
  const follows = (rules) => form.rules.some((rule) => rules.includes(rule));
  if (follows(['irregularStem'])) return `${irregularStemOf(form, cell)}-`;
  if (follows(OWN_STEM_RULES)) return `${form.stem}-`;
  return follows(SECOND_STEM_RULES) ? base.secondStem : base.stem;
}

function assimilation(context) {
  if (context.form.rules.includes('shortCommand')) return null;
  const sound = finalConsonant(plainStemOf(context.form, context.base, context.cell));
  const spelling = sound.length > 1 ? `, and the two are written **${sound[0]}${sound}**` : '';
  return `After **${sound}**, the **j** turns into another **${sound}**${spelling}: ${context.word}.`;
}

function tDrops({ word, base, form }) {
  const sound = finalConsonant(base.stem.slice(0, -1));
  const result = form.mark ? sound[0] + sound : sound;
  return `In this command, the **${sound}t** of **${base.stem}** becomes **${result}**: ${word}.`;
}

function linkingVowel({ word, form }) {
  const link = `a linking **${form.link}**`;
  const reason = endsInCluster(form.stem)
    ? 'two consonants'
    : endsInLongVowelAndT(form.stem) && 'a long vowel and **t**';
  return reason
    ? `**${form.stem}** ends in ${reason}, so ${link} comes next: ${word}.`
    : `**${form.stem}** takes ${link} here: ${word}.`;
}

function longPast({ word, core, form, base, cell }) {
  if (cell.tense === 'pastParticiple') return null;
  const mark = affix(form.link + form.mark);
  const isAlone = base.past === 'mixed' && form.ending === '';
  return isAlone
    ? `This verb marks the past with ${mark} only in ${core}; its other persons have a plain *-t*.`
    : `The past is marked here by ${mark}, with a linking vowel: ${word}.`;
}

/** Reference page → rule → note. */
const NOTES = {
  'verbs-irregular': {
    irregularForm: ({ core }) => `The usual rules do not give ${core}: learn it by heart.`,
    irregularStem: ({ word, form, verb, cell }) =>
      `*${verb.id}* is irregular: ${word} is built on **${irregularStemOf(form, cell)}-**.`,
    potentialStem: ({ word, form, base }) =>
      form.stem !== base.stem && `Before *-hat* or *-het*, the stem is **${form.stem}-**: ${word}.`,
  },
  'verbs-stems': {
    szStem: ({ word, base }) =>
      `The stem **${base.stem}-** gives way to **${base.secondStem}-** here: ${word}.`,
    szBecomesV: ({ word, form, base }) =>
      form.stem !== base.stem &&
      `The stem **${base.stem}-** gives way to **${form.stem}-** here: ${word}.`,
    vStem: ({ word, base }) =>
      `Before a vowel, **${base.stem}** becomes **${base.secondStem}-**: ${word}.`,
    vowelDrops: ({ word, base }) =>
      `Before a vowel, **${base.stem}** shortens to **${base.secondStem}-**: ${word}.`,
    vowelReturns: ({ word, base }) =>
      `A vowel comes back into the stem here, so **${base.stem}-** becomes **${base.secondStem}-**: ${word}.`,
  },
  'verbs-ik': {
    ik: ({ word }) => `An *-ik* verb ends in *-ik* for *ő* and *Ön*: ${word}.`,
    ikWithM: ({ word, form }) =>
      `This *-ik* verb takes ${affix(form.ending)} for *én*, even with no object: ${word}.`,
    ikInformalK: ({ word }) =>
      `${word} is common in speech; careful Hungarian ends this *-ik* verb in *-m*.`,
    ikWithK: ({ word, form }) =>
      `Though it is an *-ik* verb, this one takes the ordinary ${affix(form.ending)} for *én*: ${word}.`,
    ikLiterary: ({ word }) => `${word} is an older *-ik* form, met in formal writing.`,
  },
  'verbs-sibilant': {
    sibilantL: ({ word, form }) =>
      `After **${finalConsonant(form.stem)}**, the ending for *te* is ${affix(form.ending)}, not *-sz*: ${word}.`,
    assimilation,
  },
  'verbs-linking': {
    linkingVowel,
    threeLs: ({ word }) => `No letter is written three times running, so one **l** goes: ${word}.`,
  },
  'verbs-past': {
    shortPast: ({ word }) =>
      `The past is marked here by a plain *-t*, with no vowel before it: ${word}.`,
    longPast,
    pastAfterVowel: ({ word }) => `After a vowel, the past is marked by *-tt*: ${word}.`,
  },
  'verbs-imperative': {
    plainJ: ({ word, form }) => form.mark && `A command is marked by *-j*: ${word}.`,
    tBecomesSs: ({ word, base, form }) =>
      `In this command, the **t** of **${base.stem}** becomes **s${form.mark}**: ${word}.`,
    tDrops,
    tTakesS: ({ word, form }) =>
      `After ${endsInCluster(form.stem) ? 'a consonant' : 'a long vowel'} and **t**, a command is marked by *-s*, not *-j*: ${word}.`,
    shortCommand: ({ word, form }) =>
      `With a definite object, the short command to *te* ends in ${affix(form.ending)}: ${word}.`,
    longCommand: ({ word }) => `${word} is the long command: it means the same as the short one.`,
  },
  'prefixes-splitting': {
    prefixStays: ({ verb }) =>
      `The prefix *${verb.prefix}-* does not change the endings: they follow **${verb.inflection.lemma}**.`,
    prefixFollows: ({ word, verb }) =>
      `In a command, *${verb.prefix}-* moves behind the verb: ${word}.`,
    prefixInClause: ({ word }) =>
      `After *hogy* meaning "so that", the prefix stays on the verb: *hogy* ${word}.`,
    prefixBeforeFog: ({ word }) =>
      `In the future, *fog* comes between the prefix and the verb: ${word}.`,
  },
};

/** Rules that explain a form's label; they come first. */
export const LABELLING = ['ikInformalK', 'ikLiterary', 'longCommand'];

/** Rules that say little about one verb; they follow the note on the ending. */
export const COMMONPLACE = ['shortPast', 'plainJ', 'prefixStays'];

export function noteOn(id, context) {
  const pageId = Object.keys(NOTES).find((page) => id in NOTES[page]);
  const note = NOTES[pageId][id](context);
  return note ? [{ id, note, pageId }] : [];
}
