import { harmonise } from '../sounds.js';
import { OWNER_MEANINGS } from './cells.js';
import { appendOneOf } from './endings.js';
import { principalPart } from './principalParts.js';
import { harmonyAfter } from './stems.js';

const OUR = ['unk', 'ünk'];
const THEIR = ['uk', 'ük'];
const YOUR = ['tok', 'tek', 'tök'];

// Each takes the ending of "my" or "his", less its last letter: -om gives o, and -ja gives j.
const ONE_THING = {
  '2sg': (link) => `${link}d`,
  // -unk takes the place of a link: kezem but kezünk.
  '1pl': (link, harmony) => (/[aeoö]/.test(link) ? harmonise(OUR, harmony) : `${link}nk`),
  '2pl': (link, harmony) => link + harmonise(YOUR, harmony),
  // "Their" keeps whatever "his" does: házuk, kalapjuk, ajtajuk.
  '3pl': (glide, harmony) => glide + harmonise(THEIR, harmony),
};

// These follow the -i that marks several things: ház-ai-m.
const MANY_THINGS = {
  '1sg': ['m'],
  '2sg': ['d'],
  '1pl': ['nk'],
  '2pl': ['tok', 'tek'],
  '3pl': ['k'],
};

const isThirdPerson = (owner) => owner === '3sg' || owner === '3pl';

function oneThing(nominal, owner) {
  if (nominal.facts[owner]) return principalPart(nominal, owner, 'owner', OWNER_MEANINGS[owner]);
  const name = isThirdPerson(owner) ? 'his' : 'my';
  const forms = principalPart(nominal, name, 'owner', OWNER_MEANINGS[owner]);
  if (!ONE_THING[owner]) return forms;
  for (let at = 0; at < forms.length; at += 1) {
    const form = forms[at];
    const part = form.after[0];
    part.text = ONE_THING[owner](part.text.slice(0, -1), form.harmony);
    form.harmony = harmonyAfter(form.harmony, part.text);
  }
  return forms;
}

function manyThings(nominal, owner) {
  if (owner === '3sg') {
    return principalPart(nominal, 'hisMany', 'owner', `${OWNER_MEANINGS[owner]} (several things)`);
  }
  const name = isThirdPerson(owner) ? 'hisMany' : 'myMany';
  return principalPart(nominal, name, 'plural', 'several things').map((form) =>
    appendOneOf(form, MANY_THINGS[owner], 'owner', OWNER_MEANINGS[owner]),
  );
}

/** The possessed forms before any case ending, the one to learn first. */
export const possessedForms = (nominal, number, owner) =>
  number === 'pl' ? manyThings(nominal, owner) : oneThing(nominal, owner);
