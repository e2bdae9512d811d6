// The CV's paragraphs about other people.

import { JOBS } from '../../content/story/jobs.js';
import { childCount, eachWith } from './answers/children.js';
import { thenAndNow } from './answers/descent.js';
import { siblingCount } from './answers/parents.js';
import { again, born, emigration, of } from './answers/person.js';
import { ancestorOf, childrenOf, forebear, parentsOf, partnerOf } from './kin.js';
import { both, event, is, listed, t, withCommas } from './phrases.js';
import { at } from './places.js';
import { asJob, fullName, job, named, on, personalName } from './words.js';

const inYear = (date) => date && on({ year: date.year });

const passedAway = ({ died }) => event(t`hunyt el | died`, inYear(died));

/** What follows the subject: mérnök, ma már nyugdíjas, 2010-ben hunyt el. */
function lot(relative) {
  const trade = job(relative.job);
  const was = t`${trade} volt | was ${trade}`;
  if (is(relative.life, 'dead')) {
    return both(was, passedAway(relative) ?? t`már nem él | has died`);
  }
  if (relative.retired) return both(was, t`ma már nyugdíjas | is now retired`);
  const as = JOBS.includes(relative.job) && asJob(relative.job);
  return t`${as} dolgozik | works ${as}` ?? t`jelenleg ${trade} | is ${trade}`;
}

function parent(each) {
  const name = fullName(each);
  const isMaidenName = each.key === 'mother' && each.familyName;
  const called =
    each.givenNames && (isMaidenName ? t`születési nevén ${name} | born ${name}` : name);
  const who = t`${each.bare}, ${called}, | ${each.bare}, ${called},` ?? each.bare;
  const first =
    born(who, inYear(each.born), at(each.birthplace)) ??
    t`${each.bare} ${isMaidenName ? 'születési ' : ''}neve ${name} | ${each.bare} is named ${name}`;
  return [first, of(first ? again(each) : each.bare, lot(each))];
}

export function origins(facts) {
  const isOnlyDead = (each) => is(each.life, 'dead') && Object.keys(each).length === 1;
  const parents = [facts.mother, facts.father].every(isOnlyDead)
    ? [t`szüleim már nem élnek | my parents have both died`]
    : parentsOf(facts).flatMap(parent);
  return [...parents, siblingCount(facts.siblings)];
}

export function marriage(facts) {
  const them = partnerOf(facts);
  const name = fullName(them);
  const wedding = event(
    t`kötöttem házasságot | I married`,
    on(them.wedding),
    at(them.weddingPlace),
  );
  const who = t`${them.bare}, ${personalName(them)}, | ${them.bare}, ${name},` ?? them.bare;
  const calling = of(who, lot(them) ?? passedAway(them));
  const verb = is(them.status, 'widowed') ? t`${name} volt | was ${name}` : t`${name} | is ${name}`;
  return [
    !(wedding && (is(them.status, 'married') || them.died)) && them.status,
    wedding,
    calling ?? t`${them.bare} neve ${verb} | ${them.bare}'s name ${verb}`,
  ];
}

/** Fiam, Avi, 2015-ben született. */
function onlyChild(child) {
  const who = t`${child.bare}, ${named(child.name)}, | ${child.bare}, ${named(child.name)},`;
  const life = both(event(t`született | was born`, inYear(child.born)), passedAway(child));
  return of(who ?? child.bare, life);
}

export function offspring(facts) {
  const children = childrenOf(facts);
  if (children.length === 1 && children[0].born) {
    return [childCount(facts, 'gyermekem'), onlyChild(children[0])];
  }
  const whoIs = (child) => named(child.name) ?? child.bare;
  const births = eachWith(children, whoIs, (child) => inYear(child.born));
  const names = children.every(({ name }) => name) && listed(children.map(whoIs));
  return [
    childCount(facts, 'gyermekem'),
    t`${births} született | born: ${births}` ??
      t`${children.length > 1 ? 'a nevük' : 'a neve'} ${names} | by name: ${names}`,
    ...children.map((child) => of(whoIs(child), passedAway(child))),
  ];
}

export function roots(facts) {
  if (is(facts.ancestor.basis, 'spouse')) {
    const status = facts.ancestor.spouseCitizen ?? t`magyar állampolgár | is a Hungarian citizen`;
    return [of(partnerOf(facts).bare, status)];
  }
  const them = ancestorOf(facts);
  if (!them.line) return [];
  const who = withCommas([forebear(them.line, { withSide: true }).my, personalName(them)]);
  const birth = born(t`aki | who`, inYear(them.born), at(them.birthplace));
  const relative = withCommas([who, (them.line.length > 1 || them.wasInHungary) && birth]);
  return [
    t`magyar felmenőm ${relative} | my Hungarian ancestor is ${relative}`,
    them.wasInHungary && thenAndNow(them),
    emigration(them.bare, them),
  ];
}
