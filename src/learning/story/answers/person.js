// What is said alike of any relative. Each takes who to name: `person.my` first, then nobody.

import { event, is, t } from '../phrases.js';
import { at, to, whereItIs } from '../places.js';
import { age, fullName, job, named, on } from '../words.js';
import { instead } from './answer.js';

/** The subject of a sentence that follows one about the same person: Hungarian leaves it out. */
export const again = (person) => ({ parts: [], en: person.they });

/** The subject before its clause. */
export const of = (who, clause) =>
  t`${who}${who.parts.length > 0 ? ' ' : ''}${clause} | ${who} ${clause}`;

export const born = (who, ...details) => of(who, event(t`született | was born`, ...details));

export const died = (who, ...details) => of(who, event(t`halt meg | died`, ...details));

/** Kivándorol is a choice, which the expelled did not have. */
export function emigration(who, { left, leftFor, why }) {
  const verb = is(why, 'expelled')
    ? t`kényszerült áttelepülni | was forced to move`
    : t`vándorolt ki | emigrated`;
  return of(who, event(verb, on(left), to(leftFor)));
}

export const aged = (who, person, today) =>
  of(who, t`${age(person.born, today)} | is ${age(person.born, today)}`);

export const lives = (who, site) => of(who, t`${at(site)} él | lives ${at(site)}`);

export const speaks = (who, level) => of(who, t`${level} magyarul | ${level}`);

export const workedAs = (who, person) =>
  of(who, t`${job(person.job)} volt | was ${job(person.job)}`);

export function isCalled(who, person, name = named(person.name) ?? fullName(person)) {
  const what =
    person.familyName && !person.givenNames ? t`vezetékneve | family name` : t`neve | name`;
  return is(person.life, 'dead') || person.died
    ? t`${who} ${what} ${name} volt | ${who}'s ${what} was ${name}`
    : t`${who} ${what} ${name} | ${who}'s ${what} is ${name}`;
}

/** What a living relative does, or did before retiring. */
export function occupation(person) {
  const trade = job(person.job);
  if (!person.retired) return [of(person.my, t`${trade} | is ${trade}`)];
  return [
    of(person.my, t`nyugdíjas | is retired`),
    t`korábban ${trade} volt | ${person.they} used to be ${trade}`,
  ];
}

export const whenBorn = (_, person) => [
  born(person.my, on(person.born)),
  instead(born(person.my, on(person.born), at(person.birthplace))),
];

export const whereBorn = (_, person) => [
  born(person.my, at(person.birthplace)),
  instead(born(person.my, at(person.birthplace), on(person.born))),
  whereItIs(person.birthplace),
];

/** Where the date leaves the age open, the date is the answer. */
export function howOld(person, today) {
  const years = aged(person.my, person, today);
  return years ? [years, born(again(person), on(person.born))] : [born(person.my, on(person.born))];
}

export function whenDied(person) {
  const years = age(person.born, person.died);
  return [
    died(person.my, on(person.died), at(person.deathplace)),
    t`${years} volt | ${person.they} was ${years}`,
  ];
}
