import {
  EXAMPLE_CHILD,
  EXAMPLE_CHILD_NAMES,
  EXAMPLE_ELDER,
  EXAMPLE_NAMES,
  EXAMPLE_STORY,
} from '../../content/story/example.js';
import { checkStory } from './check.js';
import { ancestorOf, childrenOf } from './kin.js';
import { SECTIONS } from './steps/index.js';

const EXAMPLE_YEAR = 2026;

const storedAs = (fact) => fact?.value ?? fact;

/** The example's section, with those of the learner's facts that decide an answer's words. */
function framed({ id, fields }, facts) {
  const frames = Object.keys(fields).filter((name) => fields[name].frames && name in facts[id]);
  const own = frames.map((name) => [name, storedAs(facts[id][name])]);
  return { ...EXAMPLE_STORY[id], ...Object.fromEntries(own) };
}

/** The facts of a model life that has the learner's shape: their husband, their two sons. */
export function exampleFacts(facts) {
  const story = Object.fromEntries(SECTIONS.map((each) => [each.id, framed(each, facts)]));
  const { me, partner, ancestor, children } = story;
  me.givenNames = EXAMPLE_NAMES[me.sex];
  partner.givenNames = EXAMPLE_NAMES[partner.sex];
  ancestor.givenNames = EXAMPLE_NAMES[ancestor.line.endsWith('father') ? 'man' : 'woman'];
  const parent = story[ancestor.line];
  // The questions put an ancestor in the present until they are known to have died.
  if (!parent && facts.ancestor.line && !ancestorOf(facts).life) ancestor.life = 'alive';
  if (parent || ancestor.life === 'alive') {
    Object.assign(ancestor, EXAMPLE_ELDER);
    // The parent's own facts stand for the ancestor's, so they must be there and fit.
    if (parent) Object.assign(parent, EXAMPLE_ELDER, parent.life === 'unknown' && { life: 'dead' });
  }
  const own = childrenOf(facts);
  children.list = (own.length > 0 ? own : children.list).map(({ key, kind }, at) => ({
    ...EXAMPLE_CHILD,
    key: key ?? at + 1,
    kind: storedAs(kind),
    name: EXAMPLE_CHILD_NAMES[storedAs(kind) ?? 'daughter'][at],
    born: EXAMPLE_CHILD.born.replace(/^\d+/, (year) => Number(year) + at),
  }));
  const { year, month, day } = facts.today;
  // The example's dates must be past, even on a device whose clock is behind.
  const today = year < EXAMPLE_YEAR ? `${EXAMPLE_YEAR}-12-31` : `${year}-${month}-${day}`;
  return checkStory(story, today).facts;
}
