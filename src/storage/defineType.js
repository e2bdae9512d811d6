/**
 * A type of record. All of them are in a backup.
 * - `fields` is version 1, in the order in which they travel, and never changes once released. The
 *   first is the key, a string. `?` marks a field that may be null.
 * - `added` lists the fields that each later version appends. All of them may be null.
 * - `derived` works out further columns of the `table`, which do not travel.
 * - `isValid` says whether a record with fields of the right kinds makes sense.
 * - `rankedBy` merges: of two records with one key, the first field that differs decides, and the
 *   higher value wins.
 * - `syncs` is false for what stays out of the sync log.
 * - `canWait` says that a change need not be pushed before the practice ends.
 */
export function defineType({ fields, added = [], ...rest }) {
  const upTo = (version) => Object.assign({}, fields, ...added.slice(0, version));
  const all = upTo(added.length);
  return {
    derived: {},
    isValid: () => true,
    rankedBy: ['updatedAt', 'deleted', 'deviceId'],
    syncs: true,
    canWait: () => false,
    ...rest,
    fields: all,
    names: Object.keys(all),
    keyField: Object.keys(all)[0],
    lengths: [fields, ...added].map((_, version) => Object.keys(upTo(version)).length),
  };
}
