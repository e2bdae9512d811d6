import isEqual from 'fast-deep-equal';
import { is } from 'superstruct';

// A preference is `{ initial, read(stored), restore(here, backedUp) }`. `read` turns whatever was
// stored into a good value. One with no `restore` stays on its device and out of backups.

// Superstruct throws on a value that it cannot print in its message, such as {"toString":0}.
function fits(value, shape) {
  try {
    return is(value, shape);
  } catch {
    return false;
  }
}

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

/** One value. A backup fills it in only where the learner has not changed it on this device. */
export const single = (shape, initial) => ({
  initial,
  read: (stored) => (stored !== undefined && fits(stored, shape) ? stored : initial),
  restore: (here, backedUp) => (isEqual(here, initial) ? backedUp : here),
});

/** Items, of which a bad one is dropped. A backup appends those that `keyOf` finds missing. */
export const listOf = (shape, keyOf = (item) => item) => ({
  initial: [],
  read: (stored) => (Array.isArray(stored) ? stored.filter((item) => fits(item, shape)) : []),
  restore(here, backedUp) {
    const known = new Set(here.map(keyOf));
    return [...here, ...backedUp.filter((item) => !known.has(keyOf(item)))];
  },
});

/** Values by id, of which a bad one is dropped. A backup adds the ids that are missing. */
export const tableOf = (shape) => ({
  initial: {},
  read: (stored) =>
    stored?.constructor === Object
      ? Object.fromEntries(Object.entries(stored).filter(([, value]) => fits(value, shape)))
      : {},
  restore: (here, backedUp) => ({ ...backedUp, ...here }),
});

/** Named preferences kept as one object, each falling back and restored by its own rule. */
export const group = (members) => ({
  initial: mapValues(members, (member) => member.initial),
  read: (stored) => mapValues(members, (member, name) => member.read(stored?.[name])),
  restore: (here, backedUp) =>
    mapValues(members, ({ restore }, name) =>
      restore ? restore(here[name], backedUp[name]) : here[name],
    ),
});

export const deviceOnly = ({ restore, ...preference }) => preference;
