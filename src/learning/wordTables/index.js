// The tables on the page of any word but a verb, and which of them shows a given cell.

import { decline, nounCell } from '../../grammar/nouns/index.js';
import { nominalFrom, withLead } from '../../grammar/nouns/nominal.js';
import { numeral } from '../../grammar/numbers/numerals.js';
import { wayFor } from '../../grammar/numbers/ways.js';
import { isCertain, placeChoices, placeNominal } from '../../grammar/places/index.js';
import { isDeclined, listedWords } from '../../grammar/nouns/lexicon.js';
import { postpositionSet } from '../../grammar/pronouns/tables.js';
import { nominalsToDecline } from '../readings/nominals.js';
import { isByRule, placeOf } from '../search/matches.js';
import { isSameCell, withoutGaps } from './cells.js';
import * as layouts from './layouts.js';
import { nominalParadigm } from './paradigm.js';

const WHOLE_NUMBER = /^\d{1,9}$/;

/** A phrase declines as its last word does: anyakönyvi kivonat. With a capital it is a name. */
function phraseNominal(phrase) {
  const at = phrase.lastIndexOf(' ') + 1;
  const word = phrase.slice(at);
  const last = nominalsToDecline(word).find(({ partOfSpeech }) => partOfSpeech === 'noun');
  if (!last || last.source === 'rule') return undefined;
  const head =
    last.lemma === word ? last : nominalFrom(word, { ...last.facts, partOfSpeech: 'name' });
  return withLead(phrase.slice(0, at), head, 'listed', null);
}

function nominalOf({ entry, lemma, readings }) {
  if (entry?.head === 'noun') return phraseNominal(lemma);
  return readings.find(({ cell, nominal }) => cell && nominal)?.nominal ?? readings[0]?.nominal;
}

function placeViews(place) {
  const choices = placeChoices(place);
  const variants = Object.fromEntries(
    choices.map((choice, at) => [`choice${at}`, placeNominal(choice)]),
  );
  const tables = (base, first) =>
    isCertain(place)
      ? [layouts.directionTable(place.sets), layouts.otherPlaceCases(base, first)]
      : choices.map(({ sets }, at) =>
          layouts.directionTable(sets, `choice${at}`, at === 0 ? 'Either' : 'Or'),
        );
  return { variants, views: [{ id: 'place', tables }] };
}

function postpositionViews({ lemma }) {
  const words = postpositionSet(lemma) ?? [lemma];
  const tabled = (word) =>
    listedWords(word).find(({ partOfSpeech }) => partOfSpeech === 'postposition');
  const variants = Object.fromEntries(words.filter(Boolean).map((word) => [word, tabled(word)]));
  return {
    variants,
    views: [{ id: 'persons', tables: () => [layouts.postpositionTable(words, lemma)] }],
  };
}

/** The words that a whole number makes: három, harmadik, hárman. */
function numeralsOf(digits) {
  const { lead, last, number } = wayFor(Number(digits));
  return Object.fromEntries(
    layouts.NUMERAL_KINDS.flatMap((kind) => {
      const made = numeral(last, kind, number);
      return made ? [[kind, withLead(lead, made.nominal, 'listed', null)]] : [];
    }),
  );
}

function declinedViews(nominal, { readings: [reading] }) {
  const digits = reading?.number?.kind === 'cardinal' && reading.parts[0].meaning;
  const variants = WHOLE_NUMBER.test(digits) ? numeralsOf(digits) : {};
  const kinds = Object.keys(variants);
  const isNoun = nominal.partOfSpeech === 'noun' && !reading?.number;
  const has = (part) => decline(nominal, nounCell(part)).length > 0;
  const isOwned = isNoun && has({ owner: '3sg' });
  const varies = has({ degree: 'comparative' }) ? 'degree' : isOwned ? 'owner' : undefined;
  // With no table of degrees, an adjective's adverb goes with its cases.
  const further = nominal.partOfSpeech === 'adjective' && varies !== 'degree' ? ['adverb'] : [];
  // Years and amounts are hardly ever plural.
  const isCounted = reading?.number && reading.cell?.number !== 'pl';
  const narrowed = (table) => (isCounted ? layouts.inSingular(table) : table);
  const views = [
    kinds.length > 0 && {
      id: 'numerals',
      label: 'In words',
      tables: () => [layouts.numeralTable(kinds)],
    },
    varies === 'degree' && {
      id: 'degrees',
      label: 'Degrees',
      tables: () => [layouts.degreeTable()],
    },
    {
      id: 'cases',
      label: 'Cases',
      varies,
      tables: (base, first) => [narrowed(layouts.caseTable(base, first, further))],
    },
    varies === 'owner' && { id: 'owners', label: 'Owners', tables: () => [layouts.ownerTable()] },
  ];
  return { variants, views: views.filter(Boolean) };
}

/**
 * `{ paradigm, views }` for a match, or null if the word never changes. A view is a tab:
 * `{ id, label, varies, tables(base, firstCase) }`. `base` is the part of a cell that all its rows
 * share, of which the learner may choose the one that it `varies`: 'owner' or 'degree'.
 */
export function tablesOf(match) {
  const nominal = nominalOf(match);
  if (!nominal) return null;
  const place = placeOf(match);
  const isPostposition = nominal.partOfSpeech === 'postposition' && nominal.facts.table;
  if (!isPostposition && !isDeclined(nominal)) return null;
  const { variants, views } = place
    ? placeViews(place)
    : isPostposition
      ? postpositionViews(nominal)
      : declinedViews(nominal, match);
  const paradigm = nominalParadigm(nominal, { variants, isByRule: isByRule(match) });
  const withForms = (tables) =>
    tables.map((table) => withoutGaps(table, paradigm)).filter(({ rows }) => rows.length > 0);
  const filled = (view) => ({
    ...view,
    tables(base, first) {
      const own = withForms(view.tables(base, first));
      // A form that is only read, such as megyeibb, opens on the word's plain table.
      return own.length > 0 ? own : withForms(view.tables({}, first));
    },
  });
  const shown = views
    .map(filled)
    .filter((view) => view.tables({}).some(({ rows }) => rows.length > 1));
  return shown.length > 0 ? { paradigm, views: shown } : null;
}

/** What the rows of a cell's table share. */
export function baseOf(cell) {
  const { case: _case, number, person, variant, ...base } = cell ?? {};
  return base;
}

/** The view that has the cell, or with none the first. */
export function viewWith(views, cell) {
  const has = ({ tables }, base) =>
    tables(base, cell.case).some(({ rows }) =>
      rows.some(({ cells }) => cells.some((each) => isSameCell(each, cell))),
    );
  const isPlain = !cell || isSameCell(cell, nounCell());
  if (isPlain) return views[0];
  return (
    views.find((view) => view.id !== 'cases' && has(view, {})) ??
    views.find(({ id }) => id === 'cases') ??
    views[0]
  );
}
