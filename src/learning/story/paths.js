// A story is stored one field at a time, by path: me.born, children.list.2.name. So a backup merges
// field by field, and a child's key outlasts the removal of an elder one.

const FACT_PATH = /^[a-z]+\.[a-z]+(?:\.\d{1,15}\.[a-z]+)?$/i;

export const LONGEST_REWRITE = 500;

const LONGEST_VALUE = 1000;

/** Whether a path and a value's JSON, as from a backup, can be stored. checkStory judges the rest. */
export function isStoredFact(path, json) {
  if (!FACT_PATH.test(path) || json.length > LONGEST_VALUE) return false;
  try {
    return JSON.parse(json) !== null;
  } catch {
    return false;
  }
}

/** The story that a table of values by path makes. */
export function storyFrom(values) {
  const sections = new Map();
  for (const [path, value] of Object.entries(values)) {
    if (value === undefined) continue;
    const [id, name, key, part] = path.split('.');
    if (!sections.has(id)) sections.set(id, {});
    const section = sections.get(id);
    section[name] = key ? withPart(section[name], Number(key), part, value) : value;
  }
  return Object.fromEntries(sections);
}

function withPart(list, key, part, value) {
  const items = Array.isArray(list) ? list : [];
  const item = { ...items.find((each) => each?.key === key), [part]: value, key };
  return [...items.filter((each) => each?.key !== key), item].sort((a, b) => a.key - b.key);
}
