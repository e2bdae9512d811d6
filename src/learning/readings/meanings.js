// What a reading means: its entry's gloss or, for a word with no entry, its members' meanings.

import { analyse } from '../../grammar/analyser/index.js';
import { recentCache } from '../../grammar/recentCache.js';
import { allLines } from '../dictionary/entries.js';
import { glossOf, verbGloss } from '../dictionary/glosses.js';
import { membersCost } from './costs.js';
import { entryFor, namesakeEntry } from './headwords.js';

// What builds a word, as against what inflects it.
const MEMBER_ROLES = ['stem', 'prefix', 'suffix', 'derivation'];
const TAKING_APART = { takesApart: true };
const MAY_HAVE_MEMBERS = ['noun', 'adjective'];

let glosses;
const takenApart = recentCache(4000);

const glossOfEntry = (entry) =>
  ((glosses ??= Array(allLines().length))[entry.rank] ??= glossOf(entry));

/** The dictionary may have as an adverb or adjective what is here a noun: közelében. */
const looseEntryOf = ({ lemma, partOfSpeech = 'verb' }) =>
  entryFor(lemma, partOfSpeech) ?? (partOfSpeech === 'verb' ? undefined : namesakeEntry(lemma));

/** A part's own meaning, or the first sense of the word that it is; '' if that is not known. */
export const partMeaning = (part) =>
  part.meaning ?? (part.lemma && looseEntryOf(part)?.senses[0].meaning) ?? '';

/** The members of a word that has no entry, if the dictionary knows them all; or else null. */
const knownMembers = (lemma) =>
  takenApart(lemma, () => {
    const ways = analyse(lemma, TAKING_APART)
      .filter(
        (reading) => reading.text === lemma && reading.lemma === lemma && !reading.cell?.owner,
      )
      .map(({ parts }) => parts)
      .filter((parts) => parts.length > 1 && parts.every(partMeaning));
    return ways.sort((a, b) => membersCost(a) - membersCost(b))[0] ?? null;
  });

/** A stem that the dictionary lacks is taken apart in its turn, or else stands as it is. */
const memberMeaning = (part) =>
  partMeaning(part) ||
  (part.lemma && knownMembers(part.lemma)?.map(partMeaning).join(' + ')) ||
  part.lemma ||
  part.text;

/** The parts that make a reading's lemma: barát + ság. null for a word of one piece. */
export function membersOfReading({ nominal, parts, source }) {
  if (!nominal) return parts.filter(({ role }) => MEMBER_ROLES.includes(role));
  if (source !== 'listed') return nominal.members;
  return MAY_HAVE_MEMBERS.includes(nominal.partOfSpeech) ? knownMembers(nominal.lemma) : null;
}

/** A side of a pair. A number in words is glossed in words. */
const sideMeaning = (parts) =>
  parts
    .map((part) => (part.lemma && looseEntryOf(part)?.senses[0].meaning) || memberMeaning(part))
    .join(' + ');

/** "Out and in", "eight to ten"; null unless the word is such a pair. */
function pairMeaning({ parts = [] }) {
  const at = parts.findIndex(({ isSaid }) => isSaid);
  if (at < 0) return null;
  const second = parts.slice(at + 1).filter(({ role }) => MEMBER_ROLES.includes(role));
  return `${sideMeaning(parts.slice(0, at))} ${parts[at].meaning} ${sideMeaning(second)}`;
}

const isOneVerb = ({ verb, source }) => verb && source !== 'compound';

export function meaningOf(reading, entry) {
  // The dictionary has the commonest forms of pronouns: nekem is "to me", which "I" is not.
  const ofForm =
    reading.partOfSpeech === 'pronoun' &&
    reading.parts?.length > 1 &&
    entryFor(reading.text, 'pronoun');
  if (ofForm) return glossOfEntry(ofForm);
  if (entry && !reading.verb?.derivation) return glossOfEntry(entry);
  const own =
    pairMeaning(reading) ?? reading.meaning ?? (isOneVerb(reading) && verbGloss(reading.verb));
  if (own) return own;
  const twin = entry ?? looseEntryOf(reading);
  if (twin) return glossOfEntry(twin);
  const members = membersOfReading(reading)?.filter(({ role }) => role !== 'hyphen') ?? [];
  return members.length > 1 ? members.map(memberMeaning).join(' + ') : '';
}
