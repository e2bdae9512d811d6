#!/usr/bin/env node
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { answer } from './commands/answer.js';
import { InputError } from './commands/InputError.js';
import { inputIn, inputLines } from './commands/inputLines.js';
import { createOutput } from './commands/output.js';

const HELP = `Usage: ragozo COMMAND [OPTION]... [WORD]...

Commands:
  conjugate   the tables of a verb          ragozo conjugate olvas
  find        the verb behind any form      ragozo find ettem "írd meg"
  analyse     each word of a text           ragozo analyse "A házunkban lakik."
  decline     the cases of a word           ragozo decline ház
  define      look up the dictionary        ragozo define alma
  say         a number, date or time        ragozo say 1921-ben 14:30
  interview   a story's answers and CV      ragozo interview story.json
  questions   a topic's drill questions     ragozo questions verbs-past
  words       what a word list would add    ragozo words --tsv lesson.xlsx

With no words, one input per line is read from standard input; questions and interview
print the questions of every topic.

Options:
  --tsv       print tab-separated rows with no header, the input first
  --by-rule   conjugate from the word's shape alone, ignoring the lexicon
  --threads N how many threads analyse and find --tsv may give a long list (up to 4)
  -h, --help  print this help

Exit status: 0 on success, 1 if some input was refused, 2 for a mistake in the command.`;

const COMMANDS = [
  'conjugate',
  'find',
  'analyse',
  'decline',
  'define',
  'say',
  'interview',
  'questions',
  'words',
];
// These load only what their rows need.
const BULK_MODULES = { conjugate: 'conjugateTsv' };
// These have many inputs and short answers, which are worked out a batch at a time.
const BATCHED = ['analyse', 'find'];
const MOST_THREADS = 4;
const OPTIONS = {
  tsv: { type: 'boolean' },
  'by-rule': { type: 'boolean' },
  threads: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
};

function readArguments() {
  const { values, positionals } = parseArgs({
    options: OPTIONS,
    allowPositionals: true,
    strict: false,
  });
  const [name, ...words] = positionals;
  const unknown = Object.keys(values).find((option) => !(option in OPTIONS));
  if (unknown) throw new InputError(`there is no option "${unknown}"`);
  if (values.help) return { help: true };
  if (!name) throw new InputError('name a command');
  if (!COMMANDS.includes(name)) throw new InputError(`there is no command "${name}"`);
  if (values['by-rule'] && name !== 'conjugate') {
    throw new InputError('--by-rule belongs to the conjugate command');
  }
  if (!/^[1-9]\d*$/.test(values.threads ?? 1)) throw new InputError('--threads takes a number');
  const threads = Math.min(values.threads ?? availableParallelism(), MOST_THREADS);
  return { name, words, options: { tsv: !!values.tsv, byRule: !!values['by-rule'], threads } };
}

const quoted = (input) => `"${input.length > 90 ? `${input.slice(0, 80)}…` : input}"`;

async function listFor({ name, words, options }) {
  if (!options.tsv || !BATCHED.includes(name) || words.length > 0 || process.stdin.isTTY)
    return null;
  const { openList } = await import('./commands/threads.js');
  return openList(process.stdin, name, options);
}

async function run(request) {
  const { name, words: given, options } = request;
  const list = await listFor(request);
  const command = await import(`./commands/${(options.tsv && BULK_MODULES[name]) || name}.js`);
  if (command.readFiles) return command.readFiles(given, options);
  const words = given.length > 0 ? given : (command.allInputs?.() ?? []);
  const isPiped = words.length === 0;
  if (isPiped && process.stdin.isTTY) throw new InputError(`give ${name} a word`);
  const { add, flush, isFull } = createOutput(process.stdout);
  let number = 0;

  async function answerLines(lines, answers) {
    for (const [at, line] of lines.entries()) {
      number += 1;
      const input = isPiped ? inputIn(line, number) : line.trim();
      if (isPiped && input === '') continue;
      try {
        add(answers?.[at] ?? answer(command, input, options));
      } catch (error) {
        if (!(error instanceof InputError)) throw error;
        await flush();
        console.error(
          `ragozo: ${isPiped ? `line ${number}: ` : ''}${quoted(input)}: ${error.message}`,
        );
        process.exitCode = 1;
      }
      if (isFull()) await flush();
    }
  }

  try {
    for await (const lines of isPiped ? inputLines(list?.stream ?? process.stdin) : [words]) {
      await answerLines(lines, await list?.answerAll(command, lines));
      await flush();
    }
  } finally {
    list?.close();
    await flush();
  }
}

// `ragozo … | head` closes the pipe early, which is no fault.
process.stdout.on('error', (error) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

// Node 20 calls JSON imports experimental, which a user can do nothing about.
process.removeAllListeners('warning');

try {
  const request = readArguments();
  if (request.help) console.log(HELP);
  else await run(request);
} catch (error) {
  if (!(error instanceof InputError)) throw error;
  console.error(`ragozo: ${error.message}. See ragozo --help.`);
  process.exitCode = 2;
}
