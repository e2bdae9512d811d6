import { compareDates, dateOf } from './dates.js';
import { SECTIONS } from './steps/index.js';
import { isBlank, readValue } from './values.js';

// What a date that bounds another is called.
const EVENTS = {
  'me.born': 'you were born',
  'ancestor.born': 'your ancestor was born',
  'greatGreatGrandparent.born': 'their parent was born',
  'greatGrandparent.born': 'their parent was born',
  born: 'they were born',
  died: 'they died',
  met: 'you met',
  wedding: 'the wedding',
  first: 'the first visit',
};

export const isRecord = (value) => typeof value === 'object' && !!value && !Array.isArray(value);

/** A list's items, each with the `key` that names it for good. In a file that is its position. */
const itemsOf = (raw) =>
  Array.isArray(raw) ? raw.map((item, at) => ({ key: at + 1, ...(isRecord(item) && item) })) : [];

function factAt(path, own, facts) {
  const [first, second] = path.split('.');
  return second ? facts[first]?.[second] : own[first];
}

function outOfOrder(date, { notBefore = [], notAfter = [] }, find) {
  const order = (path) => (find(path) ? compareDates(date, find(path)) : 0);
  const later = notBefore.find((path) => order(path) < 0);
  const earlier = notAfter.find((path) => order(path) > 0);
  return (
    (later && `That is before ${EVENTS[later]}.`) ||
    (earlier && `That is after ${EVENTS[earlier]}.`)
  );
}

function checkFields(fields, raw, base, result) {
  const { facts, problems, idle } = result;
  const own = {};
  const find = (path) => factAt(path, own, facts);
  // A section's later fields may look at its earlier ones by their whole path.
  if (!base.includes('.')) facts[base] = own;

  for (const [name, field] of Object.entries(fields)) {
    const path = `${base}.${name}`;
    const typed = raw?.[name];
    if (field.type === 'list') own[name] = [];
    if (field.when && !field.when[1](find(field.when[0]))) idle.add(path);
    else if (field.type === 'list') {
      own[name] = itemsOf(typed)
        .slice(0, field.most)
        .map((item) => ({
          key: item.key,
          ...checkFields(field.fields, item, `${path}.${item.key}`, result),
        }));
    } else if (!isBlank(typed)) {
      const { value, problem } = readValue(typed, field, facts.today);
      const refusal =
        problem ||
        (value && (outOfOrder(value, field, find) || field.conflict?.(value, facts, own)));
      if (refusal) problems[path] = refusal;
      else if (value !== undefined) own[name] = value;
    }
  }
  return own;
}

/**
 * Reads a story as it was typed. `facts` has what is sound and applies, `problems` a message for
 * each path that is unsound, and `idle` the paths that earlier answers have ruled out.
 */
export function checkStory(story, today) {
  const result = { facts: { today: dateOf(today) }, problems: {}, idle: new Set() };
  for (const { id, fields } of SECTIONS) checkFields(fields, story[id], id, result);
  return result;
}
