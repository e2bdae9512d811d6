import { cellNamed } from '../../../test/verbs.js';
import { lettersOf } from '../alphabet.js';
import { textOf } from '../form.js';
import { harmonyOf, vowelsOf } from '../sounds.js';
import { buildForms } from './conjugate.js';
import { ALL_CELLS, commonVerbs, explain, verbFor, WORD_CELLS } from './index.js';
import { classOf } from './shape.js';

const notesOn = (id, name) =>
  explain(verbFor(id), cellNamed(name))[0].rules.map(({ note }) => note);

function regularCores(verb, cell) {
  const { lemma, harmony } = verb.inflection;
  const inflection = classOf(lemma, { harmony });
  return buildForms({ ...verb, inflection }, cell).map((form) =>
    textOf(form).replace(/ volna$/, ''),
  );
}

const added = ({ parts }) =>
  parts.filter(({ role }) => ['link', 'tense', 'ending'].includes(role)).map(({ text }) => text);

const isRounded = (stem) => /[öőüű]/.test(vowelsOf(stem).at(-1));

/** [what a note may claim, whether that is true of the form] */
const CLAIMS = [
  [/^\*\*(.+?)\*\* is a back-vowel stem/, (stem) => harmonyOf(stem) === 'back'],
  [/^\*\*(.+?)\*\* has (?:front vowels|no back vowel)/, (stem) => harmonyOf(stem) !== 'back'],
  [/^\*\*(.+?)\*\* has a rounded last vowel/, isRounded],
  [/^\*\*(.+?)\*\* has front vowels, the last one unrounded/, (stem) => !isRounded(stem)],
  [/rounded last vowel, so the form has \*\*(.+?)\*\*/, isRounded],
  [/so the form has \*\*(.+?)\*\*/, (part, form) => added(form).includes(part)],
  [
    /^\*\*(.+?)\*\* (?:is a|has) /,
    (stem) => lettersOf(stem).length > 1 && !/^(?:[tvl]e|[vh]i|jö)$/.test(stem),
  ],
  [
    /the ending (?:for \*te\* )?is \*-(\S+?)\*[:,] (?!whose)/,
    (part, form) => added(form).includes(part),
  ],
  [/(no ending) is added/, (_, { parts }) => parts.every(({ role }) => role !== 'ending')],
  [
    /(?:built on|gives way to|shortens to|the stem is) \*\*(.+?)-\*\*/,
    (stem, { text }) => text.includes(stem.slice(0, -1)),
  ],
  [/marked (?:here )?by (?:a plain )?\*-(.+?)\*/, (mark, { text }) => text.includes(mark)],
  [/a linking \*\*(.)\*\*/, (vowel, form) => added(form)[0] === vowel],
  [
    /usual rules do not give \*(.+?)\*/,
    (core, _, verb, cell) => !regularCores(verb, cell).includes(core),
  ],
  [
    /is irregular: \*(\S+?)\* is built/,
    (core, _, verb, cell) => !regularCores(verb, cell).includes(core),
  ],
];

// Every irregular or stem-changing verb that is common, and the commonest of the rest.
const verbs = commonVerbs().filter(
  ({ prefix, rank, inflection }) =>
    rank < 80 || (!prefix && (inflection.forms || inflection.secondStem)),
);

const everyForm = verbs.flatMap((verb) =>
  [...ALL_CELLS, ...WORD_CELLS].flatMap((cell) =>
    explain(verb, cell).map((form) => ({ verb, cell, form })),
  ),
);

test.each(CLAIMS)('a note that says %s is true of its form', (pattern, isTrue) => {
  const claims = everyForm.flatMap(({ verb, cell, form }) =>
    form.rules
      .filter(({ note }) => pattern.test(note))
      .map(({ note }) => [
        `${form.text}: ${note}`,
        isTrue(pattern.exec(note)[1], form, verb, cell),
      ]),
  );
  expect(claims.length).toBeGreaterThan(0);
  expect(claims.filter(([, holds]) => !holds).slice(0, 5)).toEqual([]);
});

test('no form is cut inside a letter', () => {
  const isCut = ({ text, parts }) =>
    parts.flatMap((part) => lettersOf(part.text)).join(' ') !== lettersOf(text).join(' ');
  const withinWord = everyForm.filter(({ verb, form }) => !verb.prefix && isCut(form));
  expect(withinWord.map(({ form }) => form.text)).toEqual([]);
});

test('every form with volna says what volna does', () => {
  const silent = everyForm.filter(
    ({ cell, form }) =>
      cell.tense === 'pastConditional' && !form.rules.some(({ note }) => /Would have/.test(note)),
  );
  expect(silent.map(({ form }) => form.text)).toEqual([]);
});

test.each([
  [
    'tesz',
    'past indefinite 1sg',
    '**tett-** has front vowels, so the form has **em**, not **am**.',
  ],
  [
    'főz',
    'present indefinite 3pl',
    '**főz** has front vowels, so the form has **nek**, not **nak**.',
  ],
  [
    'van',
    'present indefinite 3pl',
    'For *ők*, with no definite object, the ending is *-nak*: *vannak*.',
  ],
  [
    'eszik',
    'pastConditional indefinite 3sg',
    'The usual rules do not give *evett*: learn it by heart.',
  ],
  [
    'eszik',
    'present definite 1pl',
    'For *mi*, with a definite object, the ending is *-jük*, whose **j** changes here: *esszük*.',
  ],
  ['alszik', 'presentParticiple', 'The stem **alsz-** gives way to **alv-** here: *alvó*.'],
])('%s in the %s is explained', (id, name, note) => {
  expect(notesOn(id, name)).toContain(note);
});
