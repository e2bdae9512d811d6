// Built-ins that Node and browsers have, so that no test misses them, and a phone's engine lacks.

const oneOf = (names) => `/^(${names.split(' ').join('|')})$/`;
const method = (names) => `CallExpression[callee.property.name=${oneOf(names)}]`;
const member = (object, names) =>
  `MemberExpression[object.name=${oneOf(object)}][property.name=${oneOf(names)}]`;

const ITERATOR_HELPERS = 'map filter take drop flatMap reduce toArray forEach some every find';

const MISSING = [
  method('toSorted isWellFormed toWellFormed toBase64 toHex'),
  method('union intersection difference symmetricDifference'),
  method('isSubsetOf isSupersetOf isDisjointFrom'),
  `${method(ITERATOR_HELPERS)}[callee.object.callee.property.name='matchAll']`,
  `${method(ITERATOR_HELPERS)}[callee.object.callee.property.name=${oneOf('keys values entries')}]` +
    `[callee.object.arguments.length=0]`,
  member('Object Map', 'groupBy'),
  member('Array', 'fromAsync'),
  member('Promise', 'try'),
  member('RegExp', 'escape'),
  member('Intl', 'Segmenter PluralRules RelativeTimeFormat ListFormat DisplayNames Locale'),
  `MemberExpression[object.name=${oneOf('WebAssembly Atomics Buffer Iterator Temporal crypto')}]`,
  `NewExpression[callee.name=${oneOf('Worker CompressionStream DecompressionStream')}]`,
  'Literal[regex.flags=/v/]',
];

export default MISSING.map((selector) => ({ selector, message: 'Hermes lacks this built-in.' }));
