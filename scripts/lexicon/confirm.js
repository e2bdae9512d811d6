// Asks Hunspell's analyser whether each shown one-word form of the lexicon is a verb in that cell.
// It prints the forms that are not confirmed, then the share that is.
import { execFileSync } from 'node:child_process';
import { describeCell, ONE_WORD_CELLS } from '../../src/grammar/verbs/cells.js';
import { formsOf, knownVerb, verbIds } from '../../src/grammar/verbs/index.js';

const TENSE_TAGS = {
  present: 'PRES_INDIC',
  past: 'PAST_INDIC',
  conditional: 'PRES_COND',
  imperative: 'SUBJ/IMPER',
};

function tagOf({ tense, object, person }) {
  if (tense === 'infinitive') return 'INFINITIVE';
  const who = `${person.slice(1).toUpperCase()}_${person[0]}`;
  if (tense === 'personalInfinitive') return `:INF_${who}`;
  if (object === 'you') return `${TENSE_TAGS[tense]}_${who}_OBJ_2`;
  return `${TENSE_TAGS[tense]}_${object === 'definite' ? 'DEF' : 'INDEF'}_${who}`;
}

/** Word → the last inflection tag of each of its readings as a verb. */
function analyse(words) {
  const output = execFileSync('hunspell', ['-d', 'hu_HU', '-i', 'utf-8', '-m'], {
    input: `${[...new Set(words)].join('\n')}\n`,
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  const tags = new Map();
  for (const line of output.split('\n').filter((each) => each.includes('po:vrb'))) {
    const [word] = line.split(' ');
    tags.set(word, `${tags.get(word) ?? ''} ${line.match(/[it]s:\S+/g)?.at(-1)}`);
  }
  return tags;
}

const shown = verbIds().flatMap((id) =>
  ONE_WORD_CELLS.flatMap((cell) =>
    formsOf(knownVerb(id), cell)
      .filter((form) => !form.includes(' '))
      .map((form) => ({ id, cell, form })),
  ),
);
const tags = analyse(shown.map(({ form }) => form));
const unconfirmed = shown.filter(({ cell, form }) => !tags.get(form)?.includes(tagOf(cell)));

for (const { id, cell, form } of unconfirmed) console.log(`${id}\t${describeCell(cell)}\t${form}`);
const share = (100 * (1 - unconfirmed.length / shown.length)).toFixed(2);
console.log(`Hunspell confirms ${share}% of ${shown.length.toLocaleString('en')} forms.`);
