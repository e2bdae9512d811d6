import { childrenOf } from '../kin.js';
import { listed, t, withCommas } from '../phrases.js';
import { age, count, inflected, job, named, on, plural } from '../words.js';
import { answer, sharing } from './answer.js';
import { learningSince } from './leisure.js';
import * as person from './person.js';

const { again, of } = person;

const GRANDPARENTS_FROM = 45;

const living = (facts) => childrenOf(facts).filter(({ died }) => !died);

/** [option, how many] for each kind that the people have, or nothing if one's kind is not known. */
export const tally = (people, kinds) =>
  people.every(({ kind }) => kind)
    ? kinds
        .map((kind) => [kind, people.filter((each) => each.kind === kind).length])
        .filter(([, number]) => number > 0)
    : [];

/** két fiam, egy húgom */
export const soManyOfMine = ([{ hu, en }, number]) =>
  t`${count(number)} ${inflected(hu, { owner: '1sg' })} | ${count(number)} ${plural(number, en)}`;

export function childCount(facts, noun = 'gyerekem') {
  const { any, list } = facts.children;
  if (any === false) return t`nincs ${noun} | I have no children`;
  if (list.length === 0) return any && t`van ${noun} | I have children`;
  const have = list.some(({ died }) => died) ? t`született | I have had` : t`van | I have`;
  // The eldest's kind comes first, as the names that follow do.
  const kinds = tally(list, [...new Set(childrenOf(facts).map(({ kind }) => kind))]);
  if (kinds.length === 1) {
    return t`${soManyOfMine(kinds[0])} ${have} | ${have} ${soManyOfMine(kinds[0])}`;
  }
  const number = count(list.length);
  const all = t`${number} ${noun} ${have} | ${have} ${number} ${plural(list.length, 'child', 'children')}`;
  const each = listed(
    kinds.map(([{ hu, en }, n]) => t`${count(n)} ${hu} | ${count(n)} ${plural(n, en)}`),
  );
  return t`${all}: ${each} | ${all}: ${each}` ?? all;
}

function childNames(facts) {
  const children = childrenOf(facts);
  if (children.length === 1) {
    return person.isCalled(children[0].my, children[0]);
  }
  const names = children.every(({ name }) => name) && listed(children.map((c) => named(c.name)));
  return t`a gyerekeim neve ${names} | my children's names are ${names}`;
}

/** Ben és Sam 3 éves, Anna 7 éves: each child with their `detail`, or null unless all have one. */
export function eachWith(children, whoIs, detail) {
  const details = children.map((child) => detail(child, 1));
  if (!details.every(Boolean)) return null;
  const groups = new Map();
  details.forEach((each, at) => groups.set(each.en, [...(groups.get(each.en) ?? []), at]));
  return withCommas(
    [...groups.values()].map((group) =>
      of(
        listed(group.map((at) => named(children[at].name) ?? whoIs(children[at]))),
        detail(children[group[0]], group.length),
      ),
    ),
  );
}

const ages = (facts) =>
  eachWith(
    living(facts),
    ({ my }) => my,
    ({ born }, number) =>
      t`${age(born, facts.today)} | ${plural(number, 'is', 'are')} ${age(born, facts.today)}`,
  );

function grandchildren({ grandchildren: number }) {
  if (number === 0) return t`nincs unokám | I have no grandchildren`;
  return t`${count(number)} unokám van | I have ${count(number)} ${plural(number, 'grandchild', 'grandchildren')}`;
}

const myOwnStart = (hungarian) => t`én ${learningSince(hungarian)} | ${learningSince(hungarian)}`;

const mayBeGrandparent = ({ me, children, today }) =>
  children.grandchildren > 0 ||
  (children.list.length > 0 &&
    (children.grandchildren === 0 || today.year - me.born?.year >= GRANDPARENTS_FROM));

export const CHILDREN = [
  answer('children', 'Whether you have children', (facts) => [
    childCount(facts),
    childNames(facts),
    ...childrenOf(facts).map((child, _, all) =>
      person.died(all.length > 1 ? child.my : again(child), on(child.died)),
    ),
  ]),
  answer('childNames', "Your children's names", (facts) => [childNames(facts), ages(facts)], {
    when: ({ children }) => children.list.length > 1,
  }),
  answer(
    'childName',
    'name',
    (facts, child) => [
      childNames(facts),
      !child.died && person.aged(again(child), child, facts.today),
    ],
    { about: (facts) => childrenOf(facts)[0], when: ({ children }) => children.list.length === 1 },
  ),
  ...sharing({ each: living }, [
    answer('childAge', 'age', ({ today }, child) => person.howOld(child, today)),
    answer('childBirthplace', 'birthplace', person.whereBorn),
    answer('childDoes', 'school or work', ({ today }, child) => [
      of(child.my, child.stage),
      t`a foglalkozása ${job(child.job)} | ${child.they} is ${job(child.job)}`,
      person.aged(again(child), child, today),
    ]),
  ]),
  answer(
    'childrenHungarian',
    "Your children's Hungarian",
    ({ children: { hungarian: level }, hungarian }) => [
      t`a gyerekeim ${level?.huPlural} magyarul | my children ${level?.enPlural}`,
      myOwnStart(hungarian),
    ],
    { when: (facts) => living(facts).length > 1 },
  ),
  answer(
    'childHungarian',
    'Hungarian',
    ({ children, hungarian }, child) => [
      person.speaks(child.my, children.hungarian),
      myOwnStart(hungarian),
    ],
    { about: (facts) => living(facts)[0], when: (facts) => living(facts).length === 1 },
  ),
  answer(
    'grandchildren',
    'Your grandchildren',
    (facts) => [grandchildren(facts.children), childCount(facts)],
    { when: mayBeGrandparent },
  ),
];
