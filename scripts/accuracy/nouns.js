import { caseNamed, describeNounCell, nounForms } from '../../src/grammar/nouns/index.js';
import { rankedRows } from '../../src/learning/readings/index.js';
import { nominalsToDecline } from '../../src/learning/readings/nominals.js';
import { measure } from './measure.js';

const OTHER_VOWEL = {
  a: 'e',
  á: 'é',
  o: 'e',
  ó: 'ő',
  u: 'ü',
  e: 'o',
  é: 'á',
  ö: 'o',
  ő: 'ó',
  ü: 'u',
};
// A case ending, or else the ending of a plural or an owner.
const LAST_ENDING = /(?:[aeoö][kmdt]|[uü]n?k|t[oeö]k)$/;

/** The form with its last ending in the other harmony: házben, kertok. null if it has only one. */
function withWrongHarmony({ lemma, cell, accepted: [form] }) {
  const { endings } = caseNamed(cell.case);
  const at = endings.findIndex((ending) => form.endsWith(ending.slice(1)) && ending.length > 2);
  if (endings.length > 1 && at >= 0) {
    return form.slice(0, 1 - endings[at].length) + endings[at === 0 ? 1 : 0].slice(1);
  }
  const ending = endings.length === 1 && form.length > lemma.length + 1 && LAST_ENDING.exec(form);
  return ending
    ? form.slice(0, ending.index) + ending[0].replace(/[aeoöuü]/, (vowel) => OTHER_VOWEL[vowel])
    : null;
}

const lemmasOf = (form) => rankedRows(form).map(({ reading }) => reading.lemma.toLowerCase());

/** The measures for a key of noun cells. The forms shown are those of `decline`. */
export function scoreNouns(key) {
  const rows = key.map((row) => {
    const forms = nominalsToDecline(row.lemma).flatMap((nominal) => nounForms(nominal, row.cell));
    return { ...row, shown: [...new Set(forms.map((form) => form.toLowerCase()))] };
  });
  const misbuilt = rows
    .map((row) => ({ ...row, wrong: withWrongHarmony(row) }))
    .filter(({ wrong, accepted }) => wrong && !accepted.includes(wrong));
  return [
    measure('Right form shown', rows, ({ shown, accepted }) =>
      shown.some((form) => accepted.includes(form)),
    ),
    measure('Right form first', rows, ({ shown, accepted }) => accepted.includes(shown[0])),
    measure('Form finds its lemma', rows, ({ lemma, accepted }) =>
      lemmasOf(accepted[0]).includes(lemma.toLowerCase()),
    ),
    measure(
      'Form has its lemma first',
      rows,
      ({ lemma, accepted }) => lemmasOf(accepted[0])[0] === lemma.toLowerCase(),
    ),
    measure('Wrong harmony has no reading', misbuilt, ({ wrong }) => lemmasOf(wrong).length === 0),
  ];
}

/** The same for a list of words with their counts, by which each is weighted. */
export const scoreWords = (key) => [
  measure('Running words with a reading', key, ({ form }) => lemmasOf(form).length > 0),
];

export const describeNounMiss = ({ lemma, cell, accepted, shown, wrong }) =>
  [
    lemma,
    describeNounCell(cell),
    `key: ${accepted.join('|')}`,
    wrong ? `read: ${wrong}` : `shown: ${shown.join('|')}`,
  ].join('\t');
