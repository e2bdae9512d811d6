import { SIBLING_KINDS } from '../../../content/story/family.js';
import { kin, parentsOf } from '../kin.js';
import { is, listed, t, withCommas } from '../phrases.js';
import { at, isSamePlace, whereItIs } from '../places.js';
import { count, fullName, inflected, named, on, plural, spelt, withArticle } from '../words.js';
import { answer, instead, sharing } from './answer.js';
import { soManyOfMine, tally } from './children.js';
import * as person from './person.js';

const { again, of } = person;

const parentsWho =
  (...lives) =>
  (facts) =>
    parentsOf(facts).filter(({ life }) => lives.includes(life?.value));

function lifeOf(parent) {
  if (is(parent.life, 'alive')) return of(parent.my, t`él | is alive`);
  if (is(parent.life, 'dead')) return of(parent.my, t`már nem él | has died`);
  return parent.life && t`${parent.myObject} nem ismerem | I do not know ${parent.my}`;
}

function parentsAlive(facts) {
  const parents = parentsOf(facts);
  const both = (life) => parents.every((parent) => is(parent.life, life));
  if (both('alive')) return t`mindkét szülőm él | both my parents are alive`;
  if (both('dead')) return t`a szüleim már nem élnek | my parents have both died`;
  if (both('unknown')) return t`a szüleimet nem ismerem | I do not know my parents`;
  return withCommas(parents.map(lifeOf));
}

function whereParentsAre(facts) {
  const { mother, father } = facts;
  if (isSamePlace(mother.home, father.home)) {
    return t`mindketten ${at(mother.home)} élnek | they both live ${at(mother.home)}`;
  }
  const parents = parentsOf(facts);
  const news = parents.map(
    ({ my, home, died }) => person.lives(my, home) ?? person.died(my, on(died)),
  );
  if (mother.life !== father.life) {
    return (
      news.some(Boolean) && instead(withCommas(parents.map((each, n) => news[n] ?? lifeOf(each))))
    );
  }
  // The verb is said once: az édesanyám 2003-ban, az édesapám 1990-ben halt meg.
  const hers = t`${parents[0].my} ${at(mother.home) ?? on(mother.died)} | ${news[0]}`;
  return withCommas([news[1] ? hers : news[0], news[1]]);
}

const orUnknown = (parent, phrase) => phrase ?? (is(parent.life, 'unknown') && lifeOf(parent));

function motherBirthName(facts) {
  const [mother] = parentsOf(facts);
  const [name, letters] = [mother.familyName && fullName(mother), spelt(mother.familyName)];
  return [
    orUnknown(mother, t`${mother.my} születési neve ${name} | my mother's birth name is ${name}`),
    t`a vezetéknevét így írják: ${letters} | her family name is written: ${letters}`,
  ];
}

function fatherName(facts) {
  const [, father] = parentsOf(facts);
  return [
    orUnknown(father, person.isCalled(father.my, father)),
    person.born(again(father), on(father.born), at(father.birthplace)),
  ];
}

export function siblingCount({ any, list }) {
  if (any === false) return t`nincs testvérem | I have no brothers or sisters`;
  if (list.length === 0) return any && t`van testvérem | I have siblings`;
  const kinds = tally(list, SIBLING_KINDS).map(soManyOfMine);
  if (kinds.length === 1) return t`${kinds[0]} van | I have ${kinds[0]}`;
  const number = count(list.length);
  const all = t`${number} testvérem van | I have ${number} ${plural(list.length, 'sibling')}`;
  return t`${all}: ${listed(kinds)} | ${all}: ${listed(kinds)}` ?? all;
}

const SIBLING = { hu: 'testvér', en: 'sibling' };

/** The siblings by what they are called: [{ hu, en }, those so called]. */
function groupsOf({ list }) {
  const kinds = tally(list, SIBLING_KINDS);
  if (kinds.length === 0) return list.length > 0 ? [[SIBLING, list]] : [];
  return kinds.map(([kind]) => [kind, list.filter((each) => each.kind === kind)]);
}

function namesOf([{ hu, en }, group]) {
  const names = group.every(({ name }) => name) && listed(group.map(({ name }) => named(name)));
  if (group.length === 1) return person.isCalled(kin(hu, en).my, {}, names);
  const mine = withArticle(inflected(hu, { owner: '1sg', number: 'pl' }));
  return t`${mine} neve ${names} | my ${en}s' names are ${names}`;
}

/** Those with no name to tell them apart are counted: két húgom Corkban él. */
function countedByHome(kind, group) {
  const homes = group.map(({ home }) => at(home)).filter(Boolean);
  return [...new Map(homes.map((home) => [home.en, home])).values()].map((home) => {
    const number = homes.filter(({ en }) => en === home.en).length;
    const mine = inflected(kind.hu, { owner: '1sg' });
    const who = number > 1 ? soManyOfMine([kind, number]) : t`az egyik ${mine} | one ${kind.en}`;
    return t`${who} ${home} él | ${who} ${plural(number, 'lives', 'live')} ${home}`;
  });
}

function homesOf([kind, group]) {
  if (group.length === 1) return [person.lives(kin(kind.hu, kind.en).my, group[0].home)];
  const unnamed = group.filter(({ name }) => !name);
  return [
    ...group.map(({ name, home }) => name && person.lives(named(name), home)),
    ...countedByHome(kind, unnamed),
  ];
}

const siblingNames = (siblings) => withCommas(groupsOf(siblings).map(namesOf));

function siblingHomes(siblings) {
  const [first, ...others] = siblings.list.map(({ home }) => home);
  const areTogether = others.length > 0 && others.every((home) => isSamePlace(first, home));
  return areTogether
    ? t`a testvéreim ${at(first)} élnek | my siblings live ${at(first)}`
    : withCommas(groupsOf(siblings).flatMap(homesOf));
}

export const PARENTS = [
  answer('parentsAlive', 'Whether your parents are living', (facts) => [
    parentsAlive(facts),
    whereParentsAre(facts),
  ]),
  answer('motherBirthName', "Your mother's birth name", motherBirthName),
  answer('fatherName', "Your father's name", fatherName),
  ...sharing({ each: parentsWho('alive', 'dead', undefined) }, [
    answer('parentBorn', 'date of birth', person.whenBorn),
    answer('parentBirthplace', 'birthplace', person.whereBorn),
  ]),
  ...sharing({ each: parentsWho('alive') }, [
    answer('parentAge', 'age', ({ today }, parent) => person.howOld(parent, today)),
    answer('parentHome', 'home', (_, parent) => [
      person.lives(parent.my, parent.home),
      whereItIs(parent.home),
    ]),
    answer('parentJob', 'work', (_, parent) => person.occupation(parent)),
  ]),
  ...sharing({ each: parentsWho('dead') }, [
    answer('parentPastJob', 'work', (_, parent) => [
      person.workedAs(parent.my, parent),
      person.died(again(parent), on(parent.died)),
    ]),
    answer('parentDied', 'death', (_, parent) => person.whenDied(parent)),
  ]),
  answer('siblings', 'Whether you have siblings', ({ siblings }) => [
    siblingCount(siblings),
    siblingNames(siblings),
  ]),
  ...sharing({ when: ({ siblings }) => siblings.list.length > 0 }, [
    answer('siblingNames', "Your siblings' names", ({ siblings }) => [
      siblingNames(siblings),
      siblingHomes(siblings),
    ]),
    answer('siblingsHome', 'Where your siblings live', ({ siblings }) => [
      siblingHomes(siblings),
      siblingNames(siblings),
    ]),
  ]),
];
