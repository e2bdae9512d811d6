// A compound is a plain word and then another, which may be a compound too and takes the endings.
// Most short words can be chopped into nonsense, so only the cuts with fewest members are kept.

import { COMBINING_FORMS, SHORT_MEMBERS } from '../../content/nouns/compounds.js';
import { isShown } from '../form.js';
import { withLead } from '../nouns/nominal.js';
import { numeralsBeginning } from '../numbers/readings.js';
import { withoutAccents } from '../text.js';
import { confirm, membersOf, searchFor, spells } from './confirm.js';
import { isMisbuilt } from './misbuilt.js';
import { readWord } from './words.js';

const MOST_MEMBERS = 4;
const SHORTEST_MEMBER = 2;

let combiningForms;

function combiningFormsFor(letter) {
  if (!combiningForms) {
    combiningForms = {};
    for (const [text, meaning] of Object.entries(COMBINING_FORMS)) {
      (combiningForms[withoutAccents(text[0])] ??= []).push({ text, role: 'prefix', meaning });
    }
  }
  return combiningForms[letter] ?? [];
}

const isMember = ({ partOfSpeech, lemma, label, members }) =>
  (partOfSpeech === 'noun' || partOfSpeech === 'adjective') &&
  !label &&
  members?.[0].partOfSpeech !== 'name' &&
  (lemma.length > SHORTEST_MEMBER || SHORT_MEMBERS.includes(lemma));

/** The ways that a compound may begin, each as its text → its parts. */
function firstMembers(piece, isStart) {
  const firsts = new Map(isStart ? numeralsBeginning(piece) : []);
  for (const part of combiningFormsFor(withoutAccents(piece.word[0]))) {
    if (spells(piece, part.text, part.text.length)) firsts.set(part.text, [part]);
  }
  for (const word of piece.beginnings) {
    const { lemma } = word;
    const isKnownBetter = firsts.has(lemma) && (word.members || firsts.get(lemma).length === 1);
    if (isKnownBetter || !(isMember(word) || word.partOfSpeech === 'numeral')) continue;
    if (spells(piece, lemma, lemma.length)) firsts.set(lemma, membersOf(word));
  }
  return firsts;
}

/** What the word is from this place on. Each such piece is read once. */
function pieceFrom(cuts, from) {
  if (!cuts.pieces[from]) {
    cuts.pieces[from] = searchFor(cuts.search.word.slice(from), cuts.search.options);
    readWord(cuts.pieces[from]);
  }
  return cuts.pieces[from];
}

/** [{ nominal, cell }] for the word from this place on, as exactly `count` members. */
function endsFrom(cuts, from, count) {
  const piece = pieceFrom(cuts, from);
  if (count === 1)
    return piece.found.filter(({ nominal, form }) => isMember(nominal) && isShown(form));
  const ends = [];
  for (const [lead, parts] of (piece.firsts ??= firstMembers(piece, from === 0))) {
    if (lead.length + SHORTEST_MEMBER > piece.word.length) continue;
    for (const { nominal, cell } of endsFrom(cuts, from + lead.length, count - 1)) {
      const members = [...parts, ...membersOf(nominal)];
      ends.push({ nominal: withLead(lead, nominal, 'compound', members), cell });
    }
  }
  return ends.length > 0 && isMisbuilt(piece) ? [] : ends;
}

/** Adds the readings as a compound of a word that `readWord` has been through. */
export function readCompounds(search) {
  const cuts = { search, pieces: [search] };
  const before = search.found.length;
  for (let count = 2; count <= MOST_MEMBERS && search.found.length === before; count += 1) {
    for (const { nominal, cell } of endsFrom(cuts, 0, count)) confirm(search, nominal, cell);
  }
}
